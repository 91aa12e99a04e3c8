import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Text from '../common/Text';

/** Why a queued message failed, with Delete and Retry. */
const FailedMessageActions = ({ message, canRetry }) => {
  const { writeQueue } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.container}>
      <Text role="alert" variant="caption" color={colors.danger} align="right">
        {message.failure}
      </Text>
      <View style={styles.actions}>
        <Button title="Delete" variant="plainDanger" isPill onPress={() => setIsConfirming(true)} />
        {canRetry && <Button title="Retry" icon="refresh" isPill onPress={() => writeQueue.retry(message.writeId)} />}
      </View>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this message?"
          message="It has not been sent, and will be removed from this phone."
          confirmTitle="Delete message"
          onConfirm={() => writeQueue.discard(message.writeId)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: spacing.xs, marginTop: spacing.xs, maxWidth: '100%' },
  actions: { flexDirection: 'row', gap: spacing.xs },
});

export default FailedMessageActions;
