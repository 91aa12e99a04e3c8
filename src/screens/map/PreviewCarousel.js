import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import PreviewCard from './PreviewCard';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** The cards of a selection, one to a page of `pageWidth`. A swipe calls `onIndexChange`. */
const PreviewCarousel = ({ selection: { listings, index }, pageWidth, onIndexChange, onOpen }) => {
  const handleScroll = ({ nativeEvent }) => {
    // A list that has just left the screen has no size, and reports an offset of 0.
    if (nativeEvent.layoutMeasurement.width === 0) return;
    const pageIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (pageIndex !== index && listings[pageIndex]) onIndexChange(pageIndex);
  };

  const renderPage = ({ item, index: pageIndex }) => (
    <View aria-hidden={pageIndex !== index} style={[styles.page, { width: pageWidth }]}>
      <PreviewCard
        listing={item}
        positionText={listings.length > 1 ? `${pageIndex + 1} of ${listings.length}` : null}
        onPress={onOpen}
      />
    </View>
  );

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={listings}
      extraData={index}
      renderItem={renderPage}
      getItemLayout={(_, pageIndex) => ({ index: pageIndex, length: pageWidth, offset: pageIndex * pageWidth })}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      style={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  // The pages' padding leaves room for the card's shadow, which the list would clip.
  list: { flexGrow: 0, marginVertical: -spacing.md },
  page: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});

export default PreviewCarousel;
