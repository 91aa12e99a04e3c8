import { Text as NativeText } from 'react-native';

import { fonts, MAX_FONT_SCALE, typography } from '../../theme';

/** `variant` is a key of the theme's typography, and `weight` a key of its fonts. */
const Text = ({ variant = 'body', color, weight, align, style, ...textProps }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      typography[variant],
      color && { color },
      weight && { fontFamily: fonts[weight] },
      align && { textAlign: align },
      style,
    ]}
    {...textProps}
  />
);

export default Text;
