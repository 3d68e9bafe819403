import { dateAt, localDay } from '@footround/domain/days';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSheets } from '../../hooks/useSheets.js';
import { colors } from '../../styles/theme.js';
import { formatTime, toDate } from '../../utils/dates.js';
import Button from './Button.jsx';
import Sheet from './Sheet.jsx';

// No clocks change on this day, so it has every time.
const PLAIN_DAY = '2024-01-15';

function DateSheet({ title, value, close, ...picker }) {
  const [date, setDate] = useState(value);
  return (
    <Sheet
      title={title}
      footer={<Button label="Done" onPress={() => close(date)} />}
    >
      <DateTimePicker
        accessibilityLabel={title}
        display={
          picker.mode === 'date' && !picker.startOnYearSelection
            ? 'inline'
            : 'spinner'
        }
        locale="en-GB"
        themeVariant="light"
        accentColor={colors.primary}
        value={date}
        onValueChange={(_event, picked) => setDate(picked)}
        style={styles.picker}
        {...picker}
      />
    </Sheet>
  );
}

const openAndroidDialog = picker =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      onValueChange: (_event, picked) => resolve(picked),
      onDismiss: () => resolve(),
      onError: reject,
    }),
  );

/**
 * The platform's pickers. `pickDay` deals in `YYYY-MM-DD` days, limits included,
 * and `pickTime` in "09:30". Each resolves to undefined if it is dismissed.
 */
export default function useDatePicker() {
  const sheets = useSheets();
  const pick = (title, picker) =>
    Platform.OS === 'android'
      ? openAndroidDialog(picker)
      : sheets.open(DateSheet, { title, ...picker });

  return {
    async pickDay({
      title = 'Date',
      value,
      minimumDate,
      maximumDate,
      yearFirst,
    }) {
      const picked = await pick(title, {
        mode: 'date',
        value: toDate(value || Date.now()),
        minimumDate: minimumDate && dateAt(minimumDate, '00:00'),
        maximumDate: maximumDate && dateAt(maximumDate, '23:59'),
        startOnYearSelection: yearFirst,
      });
      return picked && localDay(picked);
    },
    async pickTime({ title = 'Time', value, minuteInterval = 5 }) {
      const picked = await pick(title, {
        mode: 'time',
        value: dateAt(PLAIN_DAY, value || '09:00'),
        minuteInterval,
      });
      return picked && formatTime(picked);
    },
  };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
