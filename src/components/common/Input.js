import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { colors, MAX_FONT_SCALE, sizes, spacing, typography } from '../../theme';
import Field from './Field';
import Icon from './Icon';
import InputFrame from './InputFrame';
import Text from './Text';

// iOS tints its highlight with selectionColor. Android paints it opaque, which would hide the selected text.
const SELECTION_COLORS = Platform.select({
  ios: { selectionColor: colors.action },
  android: { selectionColor: colors.actionSoft, cursorColor: colors.action, selectionHandleColor: colors.action },
});

/** The native input that has the keyboard, or null. */
export const getFocusedInput = () => TextInput.State.currentlyFocusedInput();

/** A text field. `prefix` is text inside its left edge, and `accessory` an element inside its right edge. */
const Input = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  prefix,
  accessory,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error} style={style}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)} style={styles.frame}>
        {icon && <Icon name={icon} color={isFocused ? colors.action : colors.secondary} />}
        {prefix && (
          <Text variant="bodyLarge" color={colors.secondary}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          {...SELECTION_COLORS}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {accessory}
      </InputFrame>
    </Field>
  );
};

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, minHeight: sizes.input, paddingHorizontal: spacing.gutter },
  input: {
    alignSelf: 'stretch',
    color: colors.heading,
    flex: 1,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: sizes.textArea, textAlignVertical: 'top' },
});

export default Input;
