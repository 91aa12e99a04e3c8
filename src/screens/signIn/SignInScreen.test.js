import { fireEvent, screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { ErrorResponse } from '../../testing/fakeServer';
import renderApp from '../../testing/renderApp';
import { TEST_USER } from '../../testing/testRuntime';

async function openCodeStep(routes) {
  const app = await renderApp({ routes: { 'POST /auth/request-code': '', 'GET /me': TEST_USER, ...routes } });
  await app.press('Profile', 'tab');
  await app.press('Sign in');
  await app.type('E-mail address', TEST_USER.email);
  await app.press('Send code');
  return app;
}

test('a code pasted with spaces submits itself', async () => {
  const app = await openCodeStep({ 'POST /auth/verify': { token: 'token', user: TEST_USER } });

  // userEvent.paste would go on to blur the field, which is gone by then.
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '012 345');

  expect(await screen.findByText(TEST_USER.displayName)).toBeVisible();
  expect(app.server.listRequests('POST /auth/verify')[0].body.code).toBe('012345');
});

test("a refused code shows the server's message", async () => {
  const app = await openCodeStep({
    'POST /auth/verify': new ErrorResponse(400, { message: 'That code is not right' }),
  });

  await app.type('6-digit code', '111111');

  expect(await screen.findByText('That code is not right')).toBeVisible();
});

test('the code can be resent after a minute', async () => {
  const app = await openCodeStep();
  expect(await screen.findByRole('button', { name: /^Resend code in/ })).toBeDisabled();

  await advanceTime(60000);
  await app.press('Resend code');

  expect(app.server.listRequests('POST /auth/request-code')).toHaveLength(2);
});

test('a 401 returns to sign-in', async () => {
  const app = await renderApp({ user: TEST_USER, routes: { 'PATCH /me': new ErrorResponse(401) } });

  await app.press('Profile', 'tab');
  await app.press('Name and phone');
  await app.press('Save');

  expect(await screen.findByText('Please sign in again')).toBeVisible();
  expect(await app.runtime.adapters.keychain.readToken()).toBeNull();
});

test('a user who skipped the name step is asked for a name before posting', async () => {
  const app = await renderApp({ user: { ...TEST_USER, displayName: null } });

  await app.press('Profile', 'tab');
  await app.press('Post your property');

  expect(await screen.findByText('What should we call you?')).toBeVisible();
});
