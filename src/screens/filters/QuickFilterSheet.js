import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import { spacing } from '../../theme';
import ApplyButton from './ApplyButton';
import FilterControl from './FilterControl';
import useFilterDraft from './useFilterDraft';

/** Edits one group of the map's filters. */
const QuickFilterSheet = ({ group, onClose }) => {
  const draft = useFilterDraft();
  return (
    <Sheet title={group.title} onClose={onClose}>
      <FilterControl group={group} draft={draft} isTitleHidden />
      <View style={styles.actions}>
        <Button title="Reset" variant="plain" onPress={() => draft.reset(group.fields)} />
        <ApplyButton draft={draft} onApplied={onClose} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});

export default QuickFilterSheet;
