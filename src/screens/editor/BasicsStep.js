import ChipGroup from '../../components/common/ChipGroup';
import Divider from '../../components/common/Divider';
import Input from '../../components/common/Input';
import Text from '../../components/common/Text';
import { MAX_TEXT_LENGTHS } from '../../utils/listingForm';
import {
  FACING_OPTIONS,
  FURNISHING_OPTIONS,
  isSharedType,
  OCCUPANT_GENDER_OPTIONS,
  PARKING_OPTIONS,
  ROOM_KITCHEN,
  TYPE_OPTIONS,
} from '../../utils/listingOptions';
import { formatBedrooms, formatSharing } from '../../utils/listingText';
import { groupDigits } from '../../utils/money';
import { countCharacters } from '../../utils/text';
import CountChips from './CountChips';

const ROOM_KITCHEN_OPTIONS = [{ value: ROOM_KITCHEN, label: '1 RK' }];
const MEAL_OPTIONS = [
  { value: true, label: 'Included' },
  { value: false, label: 'Not included' },
];
const PERMISSION_OPTIONS = [
  { value: true, label: 'Welcome' },
  { value: false, label: 'Not allowed' },
];

const BasicsStep = ({ form, errors, onChange }) => {
  const isShared = isSharedType(form.type);
  const bindChoice = (field) => ({
    value: form[field],
    error: errors[field],
    onChange: (value) => onChange({ [field]: value }),
  });

  const handleBedroomsChange = (value) =>
    onChange({ bedrooms: value === ROOM_KITCHEN ? 1 : value, isRoomKitchen: value === ROOM_KITCHEN });

  return (
    <>
      <ChipGroup label="Property type" options={TYPE_OPTIONS} {...bindChoice('type')} />
      {isShared ? (
        <>
          <ChipGroup label="Who is it for?" options={OCCUPANT_GENDER_OPTIONS} {...bindChoice('occupantGender')} />
          <CountChips
            label="People in a room"
            formatLabel={(sharingCount) => formatSharing({ sharingCount })}
            {...bindChoice('sharingCount')}
          />
          <ChipGroup label="Meals" options={MEAL_OPTIONS} {...bindChoice('mealsIncluded')} />
        </>
      ) : (
        <CountChips
          label="Bedrooms"
          leadingOptions={ROOM_KITCHEN_OPTIONS}
          formatLabel={(bedrooms) => formatBedrooms({ bedrooms })}
          value={form.isRoomKitchen ? ROOM_KITCHEN : form.bedrooms}
          error={errors.bedrooms}
          onChange={handleBedroomsChange}
        />
      )}
      <ChipGroup label="Furnishing" options={FURNISHING_OPTIONS} {...bindChoice('furnishing')} />
      <ChipGroup label="Parking" options={PARKING_OPTIONS} {...bindChoice('parking')} />

      <Divider />
      <Text role="heading" variant="overline">
        Optional details
      </Text>
      <ChipGroup label="Facing" options={FACING_OPTIONS} isClearable {...bindChoice('facing')} />
      {!isShared && (
        <>
          <CountChips label="Bathrooms" formatLabel={String} isClearable {...bindChoice('bathroomCount')} />
          <Input
            label="Area"
            accessory={<Text variant="caption">sq ft</Text>}
            inputMode="numeric"
            value={form.areaSquareFeet}
            error={errors.areaSquareFeet}
            onChangeText={(areaSquareFeet) => onChange({ areaSquareFeet })}
          />
        </>
      )}
      <ChipGroup label="Bachelors" options={PERMISSION_OPTIONS} isClearable {...bindChoice('bachelorsAllowed')} />
      <ChipGroup label="Pets" options={PERMISSION_OPTIONS} isClearable {...bindChoice('petsAllowed')} />
      <Input
        label="Description"
        placeholder="Floor, water supply, power backup, what is nearby"
        hint={`${groupDigits(countCharacters(form.description))} of ${groupDigits(MAX_TEXT_LENGTHS.description)} characters`}
        multiline
        value={form.description}
        error={errors.description}
        onChangeText={(description) => onChange({ description })}
      />
    </>
  );
};

export default BasicsStep;
