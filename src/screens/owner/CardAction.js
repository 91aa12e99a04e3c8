import { StyleSheet } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors, sizes, spacing } from '../../theme';

const CardAction = ({ title, icon, isDestructive = false, disabled, onPress }) => {
  const isNarrow = useIsNarrowWindow();
  const color = isDestructive ? colors.danger : colors.actionText;

  return (
    <Touchable label={title} disabled={disabled} onPress={onPress} style={styles.action}>
      {!isNarrow && <Icon name={icon} color={color} />}
      <Text variant="label" weight="semibold" color={color} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs + spacing.xxs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
});

export default CardAction;
