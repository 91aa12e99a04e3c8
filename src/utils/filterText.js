import { formatDate } from './dates';
import { listActiveGroups } from './filterGroups';
import { FACING_OPTIONS, getOptionLabel } from './listingOptions';
import { FURNISHING_DESCRIPTIONS } from './listingText';
import { formatShortRupees, groupDigits } from './money';
import { countCharacters, joinParts } from './text';

export const MAX_SEARCH_NAME_LENGTH = 40;

const PARKING_TEXTS = { none: 'No parking', two_wheeler: 'Two-wheeler parking', car: 'Car parking' };
const OCCUPANT_TEXTS = { women: 'For women', men: 'For men', any: 'Co-ed' };

function describeBudget({ minRent, maxRent }) {
  if (!minRent) return `Up to ${formatShortRupees(maxRent)}`;
  if (!maxRent) return `${formatShortRupees(minRent)}+`;
  return `${formatShortRupees(minRent)}–${formatShortRupees(maxRent).replace('₹', '')}`;
}

function joinChosenLabels(filters, { options, readValue }) {
  const chosenOptions = options.filter((option) => readValue(filters).includes(option.value));
  return chosenOptions.map((option) => option.label).join(', ');
}

/** For the groups whose option labels make no sense without their title. */
const DESCRIBERS = {
  budget: describeBudget,
  bedrooms: (filters, group) => joinChosenLabels(filters, group).replaceAll(' BHK,', ','),
  occupants: ({ occupantGender }) => OCCUPANT_TEXTS[occupantGender],
  furnishing: ({ furnishings }) => furnishings.map((furnishing) => FURNISHING_DESCRIPTIONS[furnishing]).join(', '),
  parking: ({ parking }) => PARKING_TEXTS[parking],
  availability: ({ availableBy }) => `By ${formatDate(availableBy)}`,
  bathrooms: ({ minBathroomCount }) => `${minBathroomCount}+ bathrooms`,
  area: ({ minAreaSquareFeet }) => `${groupDigits(minAreaSquareFeet)}+ sq ft`,
  facing: ({ facing }) => `${getOptionLabel(FACING_OPTIONS, facing)} facing`,
};

/** The value of an active group: "₹18k–35k" or "2, 3 BHK". */
export function describeGroup(filters, group) {
  return (DESCRIBERS[group.name] ?? joinChosenLabels)(filters, group);
}

/** One text for each active group: ["₹18k–35k", "Flat", "2 BHK"]. */
export function describeFilters(filters) {
  return listActiveGroups(filters).map((group) => describeGroup(filters, group));
}

/** "2 BHK in HSR Layout · Up to ₹30k", or the longest shorter form that fits a saved search's name. */
export function suggestSearchName(filters, areaName, preposition = 'in') {
  const texts = Object.fromEntries(
    listActiveGroups(filters).map((group) => [group.name, describeGroup(filters, group)]),
  );
  const name = `${texts.bedrooms ?? texts.types ?? 'Homes'} ${preposition} ${areaName}`;
  const candidates = [joinParts(name, texts.budget), name, `Homes ${preposition} ${areaName}`];
  return (
    candidates.find((candidate) => countCharacters(candidate) <= MAX_SEARCH_NAME_LENGTH) ??
    [...areaName].slice(0, MAX_SEARCH_NAME_LENGTH).join('').trim()
  );
}
