import ChipGroup from '../../components/common/ChipGroup';
import DateInput from '../../components/common/DateInput';
import BudgetControl from './BudgetControl';

/** The control of one group from utils/filterGroups.js. `draft` is from useFilterDraft. */
const FilterControl = ({ group, draft, isTitleHidden = false, onDragChange }) => {
  const title = isTitleHidden ? undefined : group.title;

  if (group.name === 'budget') return <BudgetControl title={title} draft={draft} onDragChange={onDragChange} />;
  if (group.name === 'availability') {
    return (
      <DateInput
        label={title ?? 'Moving date'}
        placeholder="Any date"
        value={draft.filters.availableBy ?? null}
        onChange={(availableBy) => draft.changeChoices({ availableBy })}
      />
    );
  }
  return (
    <ChipGroup
      label={title}
      options={group.options}
      value={group.readValue(draft.filters)}
      isMultiple={group.isMultiple}
      isClearable
      onChange={(value) => draft.changeChoices(group.buildChanges(value))}
    />
  );
};

export default FilterControl;
