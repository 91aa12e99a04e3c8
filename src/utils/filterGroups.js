import {
  BEDROOM_GROUP_OPTIONS,
  FACING_OPTIONS,
  FURNISHING_OPTIONS,
  isSharedType,
  OCCUPANT_GENDER_OPTIONS,
  PARKING_OPTIONS,
  ROOM_KITCHEN,
  SHARING_GROUP_OPTIONS,
  TYPE_OPTIONS,
} from './listingOptions';
import { groupDigits } from './money';

const BATHROOM_OPTIONS = [1, 2, 3, 4].map((count) => ({ value: count, label: `${count}+` }));
const AREA_OPTIONS = [500, 750, 1000, 1500, 2000].map((area) => ({ value: area, label: `${groupDigits(area)}+` }));
const MEAL_OPTIONS = [{ value: 'mealsIncluded', label: 'Meals included' }];
const HOUSE_RULE_OPTIONS = [
  { value: 'bachelorsAllowed', label: 'Bachelors allowed' },
  { value: 'petsAllowed', label: 'Pets allowed' },
];

const includesWholeHomes = ({ types = [] }) => types.length === 0 || !types.every(isSharedType);
const includesSharedHomes = ({ types = [] }) => types.some(isSharedType);

/** One choice, stored in `field`. */
function bindSingleChoice(field, options) {
  return {
    fields: [field],
    options,
    readValue: (filters) => filters[field] ?? null,
    buildChanges: (value) => ({ [field]: value }),
  };
}

/** Any number of choices, stored as an array in `field`. */
function bindMultipleChoice(field, options) {
  return { ...bindSingleChoice(field, options), isMultiple: true, readValue: (filters) => filters[field] ?? [] };
}

/** Any number of choices, where each option's value names a boolean field. */
function bindFlags(options) {
  const fields = options.map((option) => option.value);
  return {
    fields,
    options,
    isMultiple: true,
    readValue: (filters) => fields.filter((field) => filters[field]),
    buildChanges: (values) => Object.fromEntries(fields.map((field) => [field, values.includes(field)])),
  };
}

const BEDROOM_BINDING = {
  fields: ['bedrooms', 'isRoomKitchen'],
  options: BEDROOM_GROUP_OPTIONS,
  isMultiple: true,
  readValue: ({ bedrooms = [], isRoomKitchen }) => (isRoomKitchen ? [ROOM_KITCHEN, ...bedrooms] : bedrooms),
  buildChanges: (values) => ({
    bedrooms: values.filter((value) => value !== ROOM_KITCHEN),
    isRoomKitchen: values.includes(ROOM_KITCHEN),
  }),
};

/** Each group is one control of the Filters screen and one chip on the map. `fields` are keys of SearchFilters. */
const FILTER_GROUPS = [
  { name: 'budget', title: 'Monthly budget', chipTitle: 'Budget', fields: ['minRent', 'maxRent'] },
  { name: 'types', title: 'Property type', chipTitle: 'Type', ...bindMultipleChoice('types', TYPE_OPTIONS) },
  { name: 'bedrooms', title: 'Bedrooms', isShown: includesWholeHomes, ...BEDROOM_BINDING },
  {
    name: 'occupants',
    title: 'PG or room for',
    chipTitle: 'Women or men',
    isShown: includesSharedHomes,
    ...bindSingleChoice('occupantGender', OCCUPANT_GENDER_OPTIONS),
  },
  {
    name: 'sharing',
    title: 'Sharing',
    isShown: includesSharedHomes,
    ...bindMultipleChoice('sharingCounts', SHARING_GROUP_OPTIONS),
  },
  { name: 'meals', title: 'Meals', isShown: includesSharedHomes, ...bindFlags(MEAL_OPTIONS) },
  { name: 'furnishing', title: 'Furnishing', ...bindMultipleChoice('furnishings', FURNISHING_OPTIONS) },
  { name: 'houseRules', title: 'Bachelors and pets', ...bindFlags(HOUSE_RULE_OPTIONS) },
  { name: 'parking', title: 'Parking', ...bindSingleChoice('parking', PARKING_OPTIONS) },
  { name: 'availability', title: 'Available by', fields: ['availableBy'] },
  {
    name: 'bathrooms',
    title: 'Bathrooms',
    isShown: includesWholeHomes,
    ...bindSingleChoice('minBathroomCount', BATHROOM_OPTIONS),
  },
  {
    name: 'area',
    title: 'Area in sq ft',
    chipTitle: 'Area',
    isShown: includesWholeHomes,
    ...bindSingleChoice('minAreaSquareFeet', AREA_OPTIONS),
  },
  { name: 'facing', title: 'Facing', ...bindSingleChoice('facing', FACING_OPTIONS) },
];

const isSet = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

/** The groups that apply to the chosen property types. */
export function listShownGroups(filters) {
  return FILTER_GROUPS.filter((group) => group.isShown?.(filters) ?? true);
}

/** The groups that narrow the search. */
export function listActiveGroups(filters) {
  return FILTER_GROUPS.filter((group) => group.fields.some((field) => isSet(filters[field])));
}

/** Drops the fields that are empty, and those of hidden groups. */
export function normalizeFilters(filters) {
  const fields = listShownGroups(filters).flatMap((group) => group.fields);
  return Object.fromEntries(fields.filter((field) => isSet(filters[field])).map((field) => [field, filters[field]]));
}
