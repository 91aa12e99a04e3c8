import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import Text from '../../components/common/Text';

/** Swipes between `urls`, with a "1 / 6" counter. `renderPhoto(url, index, size)` draws one page. */
const PhotoPager = ({ urls, initialIndex = 0, renderPhoto, counterStyle, style }) => {
  const [size, setSize] = useState(null);
  const [index, setIndex] = useState(initialIndex);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that is covered by another can report a zero size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View style={style} onLayout={handleLayout}>
      {size && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={urls}
          keyExtractor={(url) => url}
          renderItem={({ item, index: itemIndex }) => renderPhoto(item, itemIndex, size)}
          getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: size.width, offset: size.width * itemIndex })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / size.width))}
        />
      )}
      <View style={[styles.counter, counterStyle]}>
        <Text variant="caption" weight="semibold" color={colors.onDark}>
          {index + 1} / {urls.length}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  counter: {
    backgroundColor: colors.photoOverlay,
    borderRadius: radius.pill,
    bottom: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    position: 'absolute',
    right: spacing.gutter,
  },
});

export default PhotoPager;
