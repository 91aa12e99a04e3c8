import { useState } from 'react';

import Chip from '../../components/common/Chip';
import ChipGroup from '../../components/common/ChipGroup';
import Sheet from '../../components/common/Sheet';
import { getOptionLabel, isSharedType, TYPE_OPTIONS } from '../../utils/listingOptions';
import { changeGroupType, getSizeOptions } from './comparison';

const MenuChip = ({ name, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const title = getOptionLabel(options, value);

  const handleChange = (newValue) => {
    setIsOpen(false);
    onChange(newValue);
  };

  return (
    <>
      <Chip title={title} label={`${name}: ${title}`} isSelected hasMenu onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <ChipGroup options={options} value={value} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
};

const HomeGroupChips = ({ homeGroup, onChange }) => (
  <>
    <MenuChip
      name="Property type"
      options={TYPE_OPTIONS}
      value={homeGroup.type}
      onChange={(type) => onChange(changeGroupType(homeGroup, type))}
    />
    <MenuChip
      name={isSharedType(homeGroup.type) ? 'Sharing' : 'Bedrooms'}
      options={getSizeOptions(homeGroup.type)}
      value={homeGroup.size}
      onChange={(size) => onChange({ ...homeGroup, size })}
    />
  </>
);

export default HomeGroupChips;
