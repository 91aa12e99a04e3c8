import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { borders, colors, radius, sizes, spacing } from '../../theme';
import { formatDate, toDateString } from '../../utils/dates';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

/** Picks a date from today on. `value` is a 'yyyy-MM-dd' string, or null to show `placeholder`. */
const DateInput = ({ label, placeholder, hint, error, value, onChange }) => {
  const { DatePicker } = useRuntime().adapters;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatDate(value) : placeholder;

  const handleSelect = (date) => {
    setIsPickerOpen(false);
    onChange(toDateString(date));
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.frame, Boolean(error) && styles.invalid]}>
        <Touchable label={`${label}: ${text}`} onPress={() => setIsPickerOpen(true)} style={styles.opener}>
          <Icon name="calendar-outline" color={colors.secondary} />
          <Text variant="bodyLarge" color={value ? colors.heading : colors.secondary}>
            {text}
          </Text>
        </Touchable>
        {value ? (
          <IconButton
            label="Clear date"
            icon="close-circle"
            variant="plain"
            color={colors.secondary}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value ? parseISO(value) : new Date()}
          minimumDate={new Date()}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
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
  },
  invalid: { borderColor: colors.danger },
  opener: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.gutter,
  },
});

export default DateInput;
