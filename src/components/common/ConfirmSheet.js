import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before a destructive action. It is open while it is mounted. */
const ConfirmSheet = ({ title, message, confirmTitle, cancelTitle = 'Cancel', onConfirm, onCancel }) => (
  <Sheet title={title} onClose={onCancel}>
    <Text>{message}</Text>
    <View style={styles.actions}>
      <Button title={confirmTitle} variant="danger" onPress={onConfirm} />
      <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});

export default ConfirmSheet;
