import { buildOwnedListing } from '../testing/ownerServer';
import { buildForm, buildInput, dropOutdatedErrors, findInputErrors } from './listingForm';

const fillForm = (fields) => ({ ...buildForm({}), ...fields });

test('a listing goes through the form unchanged', () => {
  const listing = buildOwnedListing({
    deposit: 0,
    areaSquareFeet: 1200,
    buildingName: 'Palm Court',
    petsAllowed: false,
  });

  const { contactPhone, ...input } = buildInput(buildForm(listing), {});

  expect(listing).toMatchObject(input);
  expect(contactPhone).toBe('+91 98450 12345');
});

test.each(['1200', '1,200', '1200 sq ft', '1200sqft', '1200.5', '१२००'])('the area %j is 1200', (areaSquareFeet) => {
  expect(buildInput(fillForm({ areaSquareFeet }), {}).areaSquareFeet).toBe(1200);
});

test.each([
  ['areaSquareFeet', '30x40'],
  ['areaSquareFeet', '1.200'],
  ['rent', '18-20k'],
  ['deposit', 'two months'],
  ['maintenance', '-5'],
])('%s of %j is an error', (field, text) => {
  expect(Object.keys(findInputErrors(fillForm({ [field]: text })))).toEqual([field]);
});

test('the hidden area of a PG is not an error', () => {
  expect(findInputErrors(fillForm({ type: 'pg', areaSquareFeet: '30x40' }))).toEqual({});
});

test('the description limit counts code points', () => {
  expect(findInputErrors(fillForm({ description: '🏠'.repeat(1002) }))).toEqual({
    description: 'Shorten the description by 2 characters',
  });
});

test("a new rent clears the deposit's limit, but not a missing deposit", () => {
  const errors = { deposit: 'Message' };

  expect(dropOutdatedErrors(errors, { rent: '30k' }, fillForm({ deposit: '3L' }))).toEqual({});
  expect(dropOutdatedErrors(errors, { rent: '30k' }, fillForm({ deposit: '' }))).toEqual(errors);
});
