import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';

import { fonts, MAX_FONT_SCALE, typography } from '../../theme';

const IsNestedContext = createContext(false);

// Android gives a whole line the line height of one of its spans, so a small span would clip the larger text around it.
const INHERITED_LINE_HEIGHT = { lineHeight: undefined };

/** `variant` is a key of the theme's typography, and `weight` a key of its fonts. */
const Text = ({ variant = 'body', color, weight, align, style, ...textProps }) => {
  const isNested = use(IsNestedContext);
  return (
    <IsNestedContext value={true}>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          { ...typography[variant], ...(isNested && INHERITED_LINE_HEIGHT) },
          color && { color },
          weight && { fontFamily: fonts[weight] },
          align && { textAlign: align },
          style,
        ]}
        {...textProps}
      />
    </IsNestedContext>
  );
};

export default Text;
