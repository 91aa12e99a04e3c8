import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../components/common/Chip';
import { useDeviceStore } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { listActiveGroups, listShownGroups } from '../../utils/filterGroups';
import { describeGroup } from '../../utils/filterText';
import QuickFilterSheet from '../filters/QuickFilterSheet';

/** One chip for each filter, the active ones first and with their values. */
const FilterChips = ({ isFloating }) => {
  const filters = useDeviceStore('map', (state) => state.filters);
  const [openGroup, setOpenGroup] = useState(null);
  const activeGroups = listActiveGroups(filters);
  const groups = [...new Set([...activeGroups, ...listShownGroups(filters)])];

  const renderChip = (group) => {
    const title = group.chipTitle ?? group.title;
    const valueText = activeGroups.includes(group) ? describeGroup(filters, group) : null;
    return (
      <Chip
        key={group.name}
        title={valueText ?? title}
        label={valueText ? `${title}: ${valueText}` : title}
        isSelected={valueText !== null}
        isFloating={isFloating}
        hasMenu
        onPress={() => setOpenGroup(group)}
      />
    );
  };

  return (
    <>
      {/* A chip that becomes active moves to the front, so the key scrolls the row back there. */}
      <ScrollView
        key={activeGroups.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {groups.map(renderChip)}
      </ScrollView>
      {openGroup && <QuickFilterSheet group={openGroup} onClose={() => setOpenGroup(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});

export default FilterChips;
