import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { sizes } from '../../theme';
import { getFocusedInput } from './Input';
import useFocusedInputScroll from './useFocusedInputScroll';

jest.mock('./Input', () => ({ getFocusedInput: jest.fn() }));

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 50;

/** Returns the calls to scrollTo. */
function openKeyboard({ inputTop, offset }) {
  const scrollProps = renderHook(useFocusedInputScroll).result.current;
  scrollProps.ref.current = { getInnerViewRef: jest.fn(), scrollTo: jest.fn() };
  scrollProps.onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  scrollProps.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  getFocusedInput.mockReturnValue({ measureLayout: (_, onMeasure) => onMeasure(0, inputTop, 200, INPUT_HEIGHT) });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollProps.ref.current.scrollTo.mock.calls;
}

test('an input under the keyboard is scrolled into view, on iOS only', () => {
  const y = 600 + INPUT_HEIGHT + sizes.fieldHint - VIEWPORT_HEIGHT;

  expect(openKeyboard({ inputTop: 600, offset: 100 })).toEqual(Platform.OS === 'ios' ? [[{ y }]] : []);
});

test('an input that is in view stays where it is', () => {
  expect(openKeyboard({ inputTop: 600, offset: 550 })).toEqual([]);
});
