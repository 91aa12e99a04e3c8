import { isSharedType } from './listingOptions';
import { groupDigits, parseAmount } from './money';
import { convertIndicDigits, countCharacters, formatCount, formatPhone } from './text';

export const MAX_PHOTO_COUNT = 10;

/** The API's limits in code points, which apply to a draft too. */
export const MAX_TEXT_LENGTHS = { description: 1000, buildingName: 80, contactPhone: 60 };

const TEXT_FIELD_NAMES = { description: 'description', buildingName: 'building name', contactPhone: 'number' };
const AMOUNT_FIELDS = ['rent', 'deposit', 'maintenance'];
const AREA_PATTERN = /^(\d{1,9})(?:\.\d{1,2})?(?:sq\.?(?:ft|feet)\.?|sft|squarefeet)?$/;

/** The fields that the form holds in the API's own form, with their initial values. */
const CHOICE_DEFAULTS = {
  type: null,
  bedrooms: null,
  isRoomKitchen: false,
  furnishing: null,
  facing: null,
  parking: null,
  occupantGender: null,
  sharingCount: null,
  mealsIncluded: null,
  bathroomCount: null,
  bachelorsAllowed: null,
  petsAllowed: null,
  lat: null,
  lng: null,
  localityId: null,
  availableFrom: null,
  showPhone: true,
};

function pickChoices(source) {
  return Object.fromEntries(Object.entries(CHOICE_DEFAULTS).map(([field, value]) => [field, source[field] ?? value]));
}

function formatNumber(value) {
  return Number.isInteger(value) ? groupDigits(value) : '';
}

/**
 * The editor's form for a Listing, or for some of its fields. Numbers are held as typed text. A photo is `{ id }` when
 * it came from the server, and `{ fileName }` when it was added on this device.
 */
export function buildForm(listing) {
  return {
    ...pickChoices(listing),
    description: listing.description ?? '',
    buildingName: listing.buildingName ?? '',
    contactPhone: formatPhone(listing.contactPhone ?? ''),
    areaSquareFeet: formatNumber(listing.areaSquareFeet),
    rent: formatNumber(listing.rent),
    deposit: formatNumber(listing.deposit),
    maintenance: formatNumber(listing.maintenance || null),
    localityName: listing.localityName ?? null,
    city: listing.city ?? null,
    photos: (listing.photoIds ?? []).map((id) => ({ id })),
  };
}

function parseArea(form) {
  const text = convertIndicDigits(form.areaSquareFeet).replace(/[\s,]/g, '').toLowerCase();
  if (text === '' || isSharedType(form.type)) return { area: null };
  const match = AREA_PATTERN.exec(text);
  return match ? { area: Number(match[1]) } : { error: 'Enter the area in square feet, like 1,200' };
}

/** A message for each field whose text the API cannot carry. The publish rules are the server's. */
export function findInputErrors(form) {
  const messages = { areaSquareFeet: parseArea(form).error };
  for (const field of AMOUNT_FIELDS) messages[field] = parseAmount(form[field]).error;
  for (const [field, maxLength] of Object.entries(MAX_TEXT_LENGTHS)) {
    const excessCount = countCharacters(form[field]) - maxLength;
    if (excessCount > 0)
      messages[field] = `Shorten the ${TEXT_FIELD_NAMES[field]} by ${formatCount(excessCount, 'character')}`;
  }
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}

/** The ListingInput of a form that passes findInputErrors. `uploadedIds` maps a photo's file name to its id. */
export function buildInput(form, uploadedIds) {
  return {
    ...pickChoices(form),
    ...Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, parseAmount(form[field]).amount])),
    description: form.description,
    buildingName: form.buildingName,
    contactPhone: form.contactPhone,
    areaSquareFeet: parseArea(form).area,
    photoIds: form.photos.map((photo) => photo.id ?? uploadedIds[photo.fileName]),
  };
}

/** The errors that still apply to `form` once the fields in `changes` have new values. */
export function dropOutdatedErrors(fieldErrors, changes, form) {
  const outdatedFields = Object.keys(changes);
  if ('photos' in changes) outdatedFields.push('photoIds');
  if ('rent' in changes && form.deposit !== '') outdatedFields.push('deposit');
  if (isSharedType(changes.type)) outdatedFields.push('bedrooms', 'areaSquareFeet');
  return Object.fromEntries(Object.entries(fieldErrors).filter(([field]) => !outdatedFields.includes(field)));
}

export function listFileNames(form) {
  return form.photos.map((photo) => photo.fileName).filter(Boolean);
}
