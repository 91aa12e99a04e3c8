import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import Button from '../components/common/Button';
import Sheet from '../components/common/Sheet';
import { colors } from '../theme';

// iOS draws the calendar inline, and reports a change of month or year as a new value, so it needs a Done button.
const IosDatePicker = ({ title, value, minimumDate, onSelect, onDismiss }) => {
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.action}
        value={date}
        minimumDate={minimumDate}
        onValueChange={(_, newDate) => setDate(newDate)}
      />
      <Button title="Done" onPress={() => onSelect(date)} />
    </Sheet>
  );
};

const AndroidDatePicker = ({ value, minimumDate, onSelect, onDismiss }) => {
  useEffect(() => {
    DateTimePickerAndroid.open({ value, minimumDate, onValueChange: (_, date) => onSelect(date), onDismiss });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Opening again on a render would reset the dialog.
  }, []);
  return null;
};

/** The system's date picker, open while it is mounted. */
export default Platform.select({ ios: IosDatePicker, android: AndroidDatePicker });
