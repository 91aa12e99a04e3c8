import { Platform } from 'react-native';

import { formatRupees, groupDigits, parseAmount } from '../../utils/money';
import Input from './Input';

// A number pad has no "k" or "L". Android's 'visible-password' layout has a digit row above the letters.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' });

/** Rupees as people type them. `value` is the typed text: read it with parseAmount. It is grouped on blur. */
const AmountInput = ({ value, onChangeText, hint, error, ...inputProps }) => {
  const { amount = null, error: parseError } = parseAmount(value);
  const groupedText = amount === null ? value : groupDigits(amount);

  return (
    <Input
      prefix="₹"
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      onBlur={() => groupedText !== value && onChangeText(groupedText)}
      hint={groupedText === value ? hint : formatRupees(amount)}
      error={parseError ?? error}
      {...inputProps}
    />
  );
};

export default AmountInput;
