import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import ListingCard from '../../components/listings/ListingCard';
import useRefreshControl from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';

const CARDS_PER_SCREEN = 4;

/** A list of cards that opens at `getInitialOffset()`, and passes each new scroll offset to `onOffsetChange`. */
const ListingFeed = ({ listings, header, getInitialOffset, onOffsetChange, onRefresh, onOpenListing }) => {
  const listRef = useRef(null);
  const [initialOffset] = useState(getInitialOffset);
  const isRestoredRef = useRef(false);
  const refreshControl = useRefreshControl(onRefresh);

  const handleContentSizeChange = () => {
    if (!isRestoredRef.current) listRef.current.scrollToOffset({ offset: initialOffset, animated: false });
    isRestoredRef.current = true;
  };

  const handleScroll = ({ nativeEvent }) => {
    // A list that has just left the screen has no size, and reports an offset of 0.
    if (nativeEvent.layoutMeasurement.height > 0) onOffsetChange(Math.max(0, nativeEvent.contentOffset.y));
  };

  return (
    <FlatList
      ref={listRef}
      data={listings}
      renderItem={({ item }) => <ListingCard listing={item} onPress={onOpenListing} />}
      ListHeaderComponent={header}
      // Cards differ in height, so those above the offset must be laid out before the list can scroll there.
      initialNumToRender={Math.floor(initialOffset / mapSizes.minListCard) + CARDS_PER_SCREEN}
      windowSize={7}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onContentSizeChange={handleContentSizeChange}
      onScroll={handleScroll}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingBottom: sizes.touchTarget + spacing.xl + spacing.gutter },
});

export default ListingFeed;
