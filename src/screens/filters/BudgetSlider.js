import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { borders, colors, radius, sizes, spacing } from '../../theme';
import { mapColors, mapSizes } from '../../theme/map';
import { playSelectionHaptic } from '../../utils/feedback';
import RentHistogram from './RentHistogram';
import SliderThumb from './SliderThumb';
import { findNearestThumb, listThumbs, moveThumb } from './sliderRules';

const TRACK_INSET = mapSizes.sliderThumb / 2;

/**
 * Two thumbs that stop on the edges of the histogram's `buckets`. `onChange(field, amount)` sets 'minRent' or
 * 'maxRent', to null at the end of the track.
 */
const BudgetSlider = ({ buckets, minRent, maxRent, onChange, onDragChange }) => {
  const [trackWidth, setTrackWidth] = useState(0);
  const dragRef = useRef(null);
  const edges = [buckets[0].minRent, ...buckets.map((bucket) => bucket.maxRent)];
  const thumbs = listThumbs(edges, minRent, maxRent);
  const toPercent = (edgeIndex) => `${(100 * edgeIndex) / buckets.length}%`;

  const handleMove = (field, position) => {
    const { index, amount } = moveThumb(edges, thumbs, field, position);
    if (index === thumbs[field].index) return;
    playSelectionHaptic();
    onChange(field, amount);
  };

  const handleDrag = ({ nativeEvent }) => {
    const drag = dragRef.current;
    const position = ((nativeEvent.pageX - drag.trackPageX) / trackWidth) * buckets.length;
    drag.field ??= findNearestThumb(thumbs, position);
    handleMove(drag.field, position);
  };

  const handleDragStart = (event) => {
    dragRef.current = { trackPageX: event.nativeEvent.pageX - event.nativeEvent.locationX + TRACK_INSET, field: null };
    onDragChange?.(true);
    handleDrag(event);
    // On Android, true keeps the enclosing ScrollView from taking the touch.
    return true;
  };

  const handleDragEnd = () => onDragChange?.(false);

  return (
    <View>
      <RentHistogram
        buckets={buckets}
        firstIndex={thumbs.minRent.index}
        endIndex={thumbs.maxRent.index}
        style={styles.histogram}
      />
      <View
        testID="budget-track"
        style={styles.touchArea}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - 2 * TRACK_INSET)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleDragStart}
        onResponderMove={handleDrag}
        onResponderRelease={handleDragEnd}
        onResponderTerminate={handleDragEnd}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.range,
              { left: toPercent(thumbs.minRent.index), right: toPercent(buckets.length - thumbs.maxRent.index) },
            ]}
          />
        </View>
        <View style={styles.thumbs}>
          {Object.entries(thumbs).map(([field, { index, amount }]) => (
            <SliderThumb
              key={field}
              field={field}
              amount={amount}
              onStep={(stepCount) => handleMove(field, index + stepCount)}
              style={{ left: toPercent(index) }}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  histogram: { marginBottom: spacing.xxs - sizes.touchTarget / 2, marginHorizontal: TRACK_INSET },
  // The thumbs take no touches, so a touch's locationX is always relative to this view.
  touchArea: { height: sizes.touchTarget, justifyContent: 'center', pointerEvents: 'box-only' },
  track: {
    backgroundColor: mapColors.histogramBar,
    borderRadius: radius.pill,
    height: borders.indicator,
    marginHorizontal: TRACK_INSET,
  },
  range: { backgroundColor: colors.action, bottom: 0, position: 'absolute', top: 0 },
  thumbs: { bottom: 0, justifyContent: 'center', left: TRACK_INSET, position: 'absolute', right: TRACK_INSET, top: 0 },
});

export default BudgetSlider;
