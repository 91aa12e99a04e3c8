import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useReducedMotion from '../../hooks/useReducedMotion';
import { colors, radius, spacing } from '../../theme';
import IconButton from './IconButton';
import ScrollContent from './ScrollContent';
import Text from './Text';
import Touchable from './Touchable';

/** A bottom sheet, open while it is mounted. It covers toasts, so show its errors inside it. */
const Sheet = ({ title, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Touchable label="Dismiss" onPress={onClose} style={[styles.dismissArea, { marginTop: insets.top }]} />
        <View style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" variant="subheading" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollContent reachesBottom alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollContent>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim, flex: 1 },
  dismissArea: { flexGrow: 1, minHeight: spacing.xl },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    flexShrink: 1,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.gutter, paddingTop: spacing.sm },
});

export default Sheet;
