import { StyleSheet } from 'react-native';

import Button from '../../components/common/Button';
import { groupDigits } from '../../utils/money';
import { formatCount, joinParts } from '../../utils/text';

function formatMatchCount({ count, hasMore }) {
  if (count === 0) return 'no homes';
  return hasMore ? `${groupDigits(count)}+ homes` : formatCount(count, 'home');
}

/** Applies `draft`, from useFilterDraft, and shows how many homes it matches. */
const ApplyButton = ({ draft, onApplied }) => {
  const handlePress = () => {
    draft.apply();
    onApplied();
  };

  const title = draft.isValid
    ? joinParts('Apply', draft.matchCount && formatMatchCount(draft.matchCount))
    : 'Check the budget';
  return <Button title={title} disabled={!draft.isValid} onPress={handlePress} style={styles.button} />;
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default ApplyButton;
