import { useState } from 'react';
import ChipGroup from '../../components/common/ChipGroup';

const COMMON_COUNT = 4;
const MAX_COUNT = 10;
const MORE_OPTION = { value: 'more', label: 'More' };

/** A ChipGroup of the counts from 1 to 10. The rare ones wait behind "More". */
const CountChips = ({ formatLabel, leadingOptions = [], value, onChange, ...groupProps }) => {
  const [isExpanded, setIsExpanded] = useState(value > COMMON_COUNT);
  const countOptions = Array.from({ length: isExpanded ? MAX_COUNT : COMMON_COUNT }, (_, index) => ({
    value: index + 1,
    label: formatLabel(index + 1),
  }));

  return (
    <ChipGroup
      options={[...leadingOptions, ...countOptions, ...(isExpanded ? [] : [MORE_OPTION])]}
      value={value}
      onChange={(newValue) => (newValue === MORE_OPTION.value ? setIsExpanded(true) : onChange(newValue))}
      {...groupProps}
    />
  );
};

export default CountChips;
