import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Text from '../../components/common/Text';
import { useAccount } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { getBlockText } from './blockText';

/** The body of the sheet that confirms Block or Unblock. */
const BlockConfirmation = ({ conversation, onClose }) => {
  const { writeQueue } = useAccount();
  const { action, explanation, isBlocking } = getBlockText(conversation);

  const handleConfirm = () => {
    writeQueue.enqueue('setBlocked', { conversationId: conversation.id, isBlocked: isBlocking });
    onClose();
  };

  return (
    <>
      <Text>{explanation}</Text>
      <View style={styles.actions}>
        <Button title={action} variant={isBlocking ? 'danger' : 'primary'} onPress={handleConfirm} />
        <Button title="Cancel" variant="secondary" onPress={onClose} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});

export default BlockConfirmation;
