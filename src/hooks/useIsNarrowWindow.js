import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True on a small phone, or when large text leaves as little room. */
export default function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowWindow;
}
