import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '../../components/common/Chip';
import Text from '../../components/common/Text';
import { spacing } from '../../theme';
import PaymentCaution from './PaymentCaution';

const OPENERS = ['Is it available?', 'When can I come and see it?', 'Is the rent negotiable?'];

/** The body of a thread with no messages. An opener is sent with one tap. */
const NewThread = ({ canSend, onSend }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    {canSend && (
      <>
        <PaymentCaution userRole="renter" />
        <View style={styles.openers}>
          <Text variant="caption">Tap to send, or type your own</Text>
          {OPENERS.map((opener) => (
            <Chip key={opener} title={opener} isSelected onPress={() => onSend(opener)} />
          ))}
        </View>
      </>
    )}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gutter, justifyContent: 'space-between', padding: spacing.gutter },
  openers: { alignItems: 'flex-end', gap: spacing.xxs },
});

export default NewThread;
