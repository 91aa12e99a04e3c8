import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import { colors, radius, shadow, spacing } from '../../theme';

/** A message over the map, with an action beside it or `children` below it. */
const StatusCard = ({ icon, title, message, actionTitle, onAction, children }) => (
  <View role="status" style={styles.card}>
    <View style={styles.row}>
      {!actionTitle && <Icon name={icon} size="large" color={colors.action} />}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
      {actionTitle && <Button title={actionTitle} variant="secondary" isPill onPress={onAction} />}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.control,
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    ...shadow,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.gutter },
  texts: { flex: 1, gap: spacing.xxs },
});

export default StatusCard;
