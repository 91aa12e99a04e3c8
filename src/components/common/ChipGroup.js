import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Chip from './Chip';
import Field from './Field';

/**
 * A labelled set of `{ value, label }` choices. With `isMultiple`, `value` is an array.
 * With `isClearable`, pressing the selected choice again sets null.
 */
const ChipGroup = ({ label, hint, error, options, value, onChange, isMultiple = false, isClearable = false }) => {
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : value === option.value);

  const handlePress = (option) => {
    if (isMultiple) {
      onChange(options.filter((other) => isSelected(other) !== (other === option)).map((other) => other.value));
    } else {
      onChange(isClearable && isSelected(option) ? null : option.value);
    }
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            title={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected(option)}
            onPress={() => handlePress(option)}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
});

export default ChipGroup;
