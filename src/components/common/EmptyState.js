import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** An icon, a title, one sentence and one action, centred in the space that is left. */
const EmptyState = ({ icon, title, message, actionTitle, onAction }) => (
  <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
    <View style={styles.emblem}>
      <Icon name={icon} size="hero" color={colors.action} />
    </View>
    <Text role="heading" variant="subheading" align="center">
      {title}
    </Text>
    <Text color={colors.secondary} align="center" style={styles.message}>
      {message}
    </Text>
    {actionTitle && <Button title={actionTitle} onPress={onAction} style={styles.action} />}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center', padding: spacing.xl },
  emblem: {
    alignItems: 'center',
    backgroundColor: colors.tintStrong,
    borderRadius: radius.pill,
    height: sizes.emblem,
    justifyContent: 'center',
    marginBottom: spacing.sm,
    width: sizes.emblem,
  },
  message: { maxWidth: sizes.textColumn },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});

export default EmptyState;
