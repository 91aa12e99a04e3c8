/** The choices for each listing field, as `{ value, label }` in display order. */

export const TYPE_OPTIONS = [
  { value: 'flat', label: 'Flat' },
  { value: 'house', label: 'House' },
  { value: 'villa', label: 'Villa' },
  { value: 'pg', label: 'PG' },
  { value: 'shared_room', label: 'Shared room' },
];

export const FURNISHING_OPTIONS = [
  { value: 'unfurnished', label: 'Unfurnished' },
  { value: 'semi', label: 'Semi' },
  { value: 'full', label: 'Full' },
];

export const FACING_OPTIONS = [
  { value: 'N', label: 'North' },
  { value: 'NE', label: 'North-east' },
  { value: 'E', label: 'East' },
  { value: 'SE', label: 'South-east' },
  { value: 'S', label: 'South' },
  { value: 'SW', label: 'South-west' },
  { value: 'W', label: 'West' },
  { value: 'NW', label: 'North-west' },
];

export const PARKING_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'two_wheeler', label: 'Two-wheeler' },
  { value: 'car', label: 'Car' },
];

export const OCCUPANT_GENDER_OPTIONS = [
  { value: 'women', label: 'Women' },
  { value: 'men', label: 'Men' },
  { value: 'any', label: 'Co-ed' },
];

/** The API sends 1 RK as `bedrooms` 1 with `isRoomKitchen`. */
export const ROOM_KITCHEN = 'room_kitchen';

/** For search and compare, where 4 means 4 or more. */
export const BEDROOM_GROUP_OPTIONS = [
  { value: ROOM_KITCHEN, label: '1 RK' },
  { value: 1, label: '1 BHK' },
  { value: 2, label: '2 BHK' },
  { value: 3, label: '3 BHK' },
  { value: 4, label: '4+ BHK' },
];

/** For search and compare, where 4 means 4 or more. */
export const SHARING_GROUP_OPTIONS = [
  { value: 1, label: 'Single' },
  { value: 2, label: 'Twin sharing' },
  { value: 3, label: 'Triple sharing' },
  { value: 4, label: '4+ sharing' },
];

export function getOptionLabel(options, value) {
  return options.find((option) => option.value === value)?.label;
}

/** PGs and shared rooms are let by the bed, and have no bedroom count. */
export function isSharedType(type) {
  return type === 'pg' || type === 'shared_room';
}
