import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { colors, sizes, spacing } from '../../theme';
import { formatDate, toDateString } from '../../utils/dates';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import InputFrame from './InputFrame';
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
      <InputFrame isInvalid={Boolean(error)}>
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
      </InputFrame>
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
