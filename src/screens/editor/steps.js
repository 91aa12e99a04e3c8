import BasicsStep from './BasicsStep';
import ContactStep from './ContactStep';
import LocationStep from './LocationStep';
import PhotosStep from './PhotosStep';
import PriceStep from './PriceStep';

/** `fields` are the names in the server's field errors. Any other field belongs to the first step. */
export const STEPS = [
  { name: 'Basics', heading: 'What are you renting out?', Component: BasicsStep },
  { name: 'Location', heading: 'Where is it?', Component: LocationStep, fields: ['lat', 'lng', 'buildingName'] },
  {
    name: 'Price',
    heading: 'What is the rent?',
    Component: PriceStep,
    fields: ['rent', 'deposit', 'maintenance', 'availableFrom'],
  },
  { name: 'Photos', heading: 'Add some photos', Component: PhotosStep, fields: ['photoIds'] },
  { name: 'Contact', heading: 'How do renters reach you?', Component: ContactStep, fields: ['contactPhone'] },
];

/** The indexes of the steps that have an error, in order. */
export function listInvalidSteps(fieldErrors) {
  const findStepIndex = (field) => STEPS.findIndex((step) => step.fields?.includes(field));
  return [...new Set(Object.keys(fieldErrors).map((field) => Math.max(findStepIndex(field), 0)))].sort();
}
