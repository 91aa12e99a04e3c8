import { screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../testing/fakeServer';
import renderApp from '../../testing/renderApp';
import { TEST_USER } from '../../testing/testRuntime';

async function editName(answer) {
  const app = await renderApp({ user: TEST_USER, routes: { 'PATCH /me': answer } });
  await app.press('Profile', 'tab');
  await app.press('Name and phone');
  await app.type('Your name', 'New Name');
  return app;
}

test('Save returns to the profile, which shows the new name', async () => {
  const app = await editName({ ...TEST_USER, displayName: 'New Name' });

  await app.press('Save');

  expect(await screen.findByText('New Name')).toBeVisible();
});

test('Back asks first, and keeps the typed name', async () => {
  const app = await editName();

  await app.press('Back');
  await app.press('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('New Name');
});

test('discarding returns to the unchanged profile', async () => {
  const app = await editName();

  await app.press('Back');
  await app.press('Discard changes');

  expect(await screen.findByText(TEST_USER.displayName)).toBeVisible();
});

test('a 401 returns to sign-in without asking', async () => {
  const app = await editName(new ErrorResponse(401));

  await app.press('Save');

  expect(await screen.findByText('Please sign in again')).toBeVisible();
});
