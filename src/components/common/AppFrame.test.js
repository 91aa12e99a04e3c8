import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RuntimeContext } from '../../hooks/useRuntime';
import { createTestRuntime } from '../../testing/testRuntime';
import AppFrame from './AppFrame';
import Field from './Field';
import Text from './Text';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const BottomInset = () => <Text>Bottom inset {useSafeAreaInsets().bottom}</Text>;

async function renderFrame(children) {
  const testRuntime = await createTestRuntime();
  render(
    <RuntimeContext value={testRuntime.runtime}>
      <SafeAreaInsetsContext value={INSETS}>
        <AppFrame>{children}</AppFrame>
      </SafeAreaInsetsContext>
    </RuntimeContext>,
  );
  return testRuntime;
}

test('the keyboard takes over the bottom inset', async () => {
  await renderFrame(<BottomInset />);
  expect(screen.getByText('Bottom inset 34')).toBeVisible();

  const showEvent = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(showEvent, { endCoordinates: { screenY: 500, height: 300 } }));

  expect(screen.getByText('Bottom inset 0')).toBeVisible();
});

test('a screen reader announces the loss of the connection', async () => {
  const { setOnline } = await renderFrame();

  await act(async () => setOnline(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You are offline');
});

test("a screen reader announces a field's error", async () => {
  await renderFrame(<Field label="Rent" error="Enter the rent" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the rent');
});
