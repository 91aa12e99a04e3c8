import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import Footer from '../../components/common/Footer';
import IconButton from '../../components/common/IconButton';
import Input from '../../components/common/Input';
import { useAccount } from '../../hooks/useRuntime';
import { sizes } from '../../theme';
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
      <Input
        label="Your message"
        isLabelHidden
        placeholder="Type a message"
        multiline
        value={typedText}
        onChangeText={(value) => setText(threadKey, value)}
        hint={remainingCount <= COUNTER_THRESHOLD ? `${formatCount(remainingCount, 'character')} left` : undefined}
        error={isTooLong ? `Too long by ${formatCount(-remainingCount, 'character')}` : undefined}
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
    </Footer>
  );
};

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: { alignSelf: 'center', maxHeight: messageSizes.composerMaxHeight, minHeight: 0 },
  send: { height: sizes.input, width: sizes.input },
});

export default Composer;
