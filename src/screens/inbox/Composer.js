import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Footer from '../../components/common/Footer';
import IconButton from '../../components/common/IconButton';
import Input from '../../components/common/Input';
import Text from '../../components/common/Text';
import { useAccount } from '../../hooks/useRuntime';
import { colors, sizes, spacing } from '../../theme';
import { messageSizes } from '../../theme/messages';
import { countCharacters, formatCount } from '../../utils/text';

const MAX_MESSAGE_LENGTH = 1000;
const COUNTER_THRESHOLD = 100;

/** Text over the limit is kept and explained: `maxLength` would cut a paste, and counts UTF-16 units. */
const Composer = ({ threadKey, onSend }) => {
  const { composerStore } = useAccount();
  const { setText } = composerStore.getState();
  const typedText = useStore(composerStore, (state) => state.textByThread[threadKey] ?? '');
  const text = typedText.trim();
  const remainingCount = MAX_MESSAGE_LENGTH - countCharacters(text);
  const isTooLong = remainingCount < 0;

  const handleSend = () => {
    onSend(text);
    setText(threadKey, '');
  };

  return (
    <Footer style={styles.footer}>
      {isTooLong && (
        <Text role="alert" variant="caption" weight="medium" color={colors.danger}>
          Too long by {formatCount(-remainingCount, 'character')}
        </Text>
      )}
      {!isTooLong && remainingCount <= COUNTER_THRESHOLD && (
        <Text variant="caption">{formatCount(remainingCount, 'character')} left</Text>
      )}
      <View style={styles.row}>
        <Input
          label="Your message"
          isLabelHidden
          placeholder="Type a message"
          multiline
          value={typedText}
          onChangeText={(value) => setText(threadKey, value)}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="filled"
          disabled={text === '' || isTooLong}
          onPress={handleSend}
          style={styles.send}
        />
      </View>
    </Footer>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'column' },
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  input: { alignSelf: 'center', marginVertical: spacing.xxs, maxHeight: messageSizes.composerMaxHeight, minHeight: 0 },
  send: { height: sizes.input, width: sizes.input },
});

export default Composer;
