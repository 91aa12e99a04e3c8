import { StyleSheet, View } from 'react-native';

import { borders, colors, radius } from '../../theme';

/** The bordered row around a typed or picked value. */
const InputFrame = ({ isFocused = false, isInvalid, style, children }) => (
  <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}>{children}</View>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: borders.thin,
    flexDirection: 'row',
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
});

export default InputFrame;
