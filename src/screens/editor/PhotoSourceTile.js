import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import { borders, colors, iconSizes, radius, spacing } from '../../theme';
import { ownerSizes } from '../../theme/owner';

const PhotoSourceTile = ({ title, icon, isLoading, disabled, onPress }) => (
  <Touchable label={title} aria-busy={isLoading} disabled={disabled} onPress={onPress} style={styles.tile}>
    {isLoading ? (
      <ActivityIndicator color={colors.action} style={styles.spinner} />
    ) : (
      <Icon name={icon} size="hero" color={colors.action} />
    )}
    <Text variant="label" weight="semibold" color={colors.actionText} align="center">
      {title}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.tint,
    borderColor: colors.actionSoft,
    borderRadius: radius.control,
    borderStyle: 'dashed',
    borderWidth: borders.thin,
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: ownerSizes.photoSourceTile,
    padding: spacing.sm,
  },
  spinner: { height: iconSizes.hero },
});

export default PhotoSourceTile;
