import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import Button from '../../../src/components/common/Button';
import Sheet from '../../../src/components/common/Sheet';
import { borders, colors, fonts, radius, spacing, typography } from '../../../src/theme';
import { toDateString } from '../../../src/utils/dates';

const INPUT_STYLE = {
  border: `${borders.thin}px solid ${colors.border}`,
  borderRadius: radius.control,
  font: `${typography.bodyLarge.fontSize}px ${fonts.regular}`,
  padding: spacing.gutter,
};

const DatePicker = ({ title, value, minimumDate, onSelect, onDismiss }) => {
  const [dateString, setDateString] = useState(toDateString(value));
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        min={toDateString(minimumDate)}
        value={dateString}
        onChange={(event) => setDateString(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button title="Done" disabled={!dateString} onPress={() => onSelect(parseISO(dateString))} />
    </Sheet>
  );
};

export default DatePicker;
