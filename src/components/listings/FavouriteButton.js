import { StyleSheet } from 'react-native';

import { useFavouriteIds, useSetFavourite } from '../../hooks/useFavourites';
import { useIsOnline } from '../../hooks/useRuntime';
import { colors, opacity } from '../../theme';
import IconButton from '../common/IconButton';

/** The heart. Offline it looks disabled but still takes a press, to give the reason. */
const FavouriteButton = ({ listingId, variant = 'floating', style }) => {
  const isFavourite = useFavouriteIds().includes(listingId);
  const setFavourite = useSetFavourite();
  const isOnline = useIsOnline();
  const label = isFavourite ? 'Remove from favourites' : 'Add to favourites';

  return (
    <IconButton
      label={isOnline ? label : `${label}, unavailable offline`}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? colors.heart : colors.heading}
      variant={variant}
      onPress={() => setFavourite(listingId, !isFavourite)}
      style={[!isOnline && styles.offline, style]}
    />
  );
};

const styles = StyleSheet.create({
  offline: { opacity: opacity.disabled },
});

export default FavouriteButton;
