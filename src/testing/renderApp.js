import { render, screen, userEvent } from '@testing-library/react-native';

import App from '../App';
import { createTestRuntime } from './testRuntime';

/** Renders the whole app on createTestRuntime's fakes. `prepare(runtime)` runs before the first render. */
export default async function renderApp({ prepare, ...runtimeOptions } = {}) {
  const testRuntime = await createTestRuntime(runtimeOptions);
  await prepare?.(testRuntime.runtime);
  render(<App runtimePromise={Promise.resolve(testRuntime.runtime)} />);
  await screen.findByRole('tab', { name: 'Profile' });

  const user = userEvent.setup();
  const press = async (name, role = 'button') => user.press(await screen.findByRole(role, { name }));
  const type = async (label, text) => user.paste(await screen.findByLabelText(label), text);
  return { ...testRuntime, press, type };
}
