import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { borders, colors, radius, sizes, spacing } from '../../theme';
import { mapColors, mapSizes, markerLayers, pinShadow } from '../../theme/map';
import { formatShortRupees } from '../../utils/money';
import { measurePinWidth } from './clusterListings';

const TEXT_COLORS = { default: colors.heading, viewed: colors.secondary, selected: colors.accent };

/** `variant` is 'default', 'viewed' or 'selected'. Props are primitive or stable, so a new result skips most pins. */
const RentPin = ({ listingId, name, rent, lat, lng, variant, isFavourite, onPress }) => {
  const { Marker } = useRuntime().adapters.MapView;
  const rentText = formatShortRupees(rent);
  const width = measurePinWidth(rent, isFavourite);
  const isSelected = variant === 'selected';
  const label = [rentText, name, isFavourite && 'favourite', variant === 'viewed' && 'viewed']
    .filter(Boolean)
    .join(', ');

  return (
    <Marker
      key={`${rentText} ${variant} ${isFavourite}`}
      point={{ lat, lng }}
      size={{ width: width + 2 * mapSizes.pinMargin, height: sizes.touchTarget }}
      zIndex={isSelected ? markerLayers.selected : markerLayers.listing}
      label={isSelected ? `Selected: ${label}` : label}
      onPress={onPress && (() => onPress(listingId))}
    >
      <View style={styles.frame}>
        <View style={[styles.pin, styles[variant], { width: isSelected ? width + spacing.sm : width }]}>
          <Text
            variant={isSelected ? 'strong' : 'caption'}
            weight="bold"
            color={TEXT_COLORS[variant]}
            allowFontScaling={false}
          >
            {rentText}
          </Text>
          {isFavourite && <Icon name="heart" size="small" color={colors.heart} />}
        </View>
      </View>
    </Marker>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  pin: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: mapColors.pinBorder,
    borderRadius: radius.pill,
    borderWidth: borders.thin,
    flexDirection: 'row',
    gap: spacing.xxs,
    height: mapSizes.pinHeight,
    justifyContent: 'center',
    ...pinShadow,
  },
  viewed: { backgroundColor: mapColors.viewedPin },
  selected: { backgroundColor: colors.panel, borderColor: colors.panel, height: mapSizes.selectedPinHeight },
});

export default memo(RentPin);
