import { useEffect, useRef } from 'react';
import { Keyboard, Platform } from 'react-native';

import { sizes } from '../../theme';
import { getFocusedInput } from './Input';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Props for a ScrollView that bring its focused input above the keyboard on iOS. Android does that itself. */
export default function useFocusedInputScroll() {
  const ref = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;

    function revealInput(inputLeft, inputTop, inputWidth, inputHeight) {
      const { offset, height } = viewportRef.current;
      const requiredOffset = inputTop + inputHeight + sizes.fieldHint - height;
      if (requiredOffset > offset) ref.current.scrollTo({ y: requiredOffset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // For an input outside this ScrollView, measureLayout calls its failure callback.
      getFocusedInput()?.measureLayout(ref.current.getInnerViewRef(), revealInput, () => {});
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: ({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height),
  };
}
