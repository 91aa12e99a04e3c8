import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { borders, colors, MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../../theme';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';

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
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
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
          selectionColor={colors.action}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: borders.thin,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.gutter,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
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
