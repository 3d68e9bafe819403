import { addDays } from '@footround/domain/days';
import {
  ageOn,
  readBirthDate,
  writeBirthDate,
} from '@footround/domain/patients/birthDate';
import { earliestBirthDate } from '@footround/domain/records/patient';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useNow.js';
import { space } from '../../styles/theme.js';
import { formatDate } from '../../utils/dates.js';
import { IconButton, TextField, useDatePicker } from '../common/index.js';

// The picker opens near the age of most patients.
const USUAL_AGE = 75;

/** A date of birth as text, typed or picked. It says back how it was read. */
export default function BirthDateField({ value, onChange, ...field }) {
  const today = useToday();
  const { pickDay } = useDatePicker();
  const { dob } = readBirthDate(value, today);

  async function pick() {
    const picked = await pickDay({
      title: field.label,
      value: dob ?? `${today.slice(0, 4) - USUAL_AGE}-01-01`,
      minimumDate: earliestBirthDate(today),
      maximumDate: addDays(today, -1),
      yearFirst: true,
    });
    if (picked) {
      onChange(writeBirthDate(picked));
    }
  }

  return (
    <TextField
      kind="exact"
      keyboardType="numbers-and-punctuation"
      value={value}
      onChange={onChange}
      hint={
        dob
          ? `${formatDate(dob)}, aged ${ageOn(dob, today)}`
          : 'Such as 5/7/48 or 5 July 1948'
      }
      trailing={
        <IconButton
          icon="calendar-outline"
          label="Pick from a calendar"
          color="primary"
          onPress={pick}
          style={styles.picker}
        />
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({ picker: { marginRight: -space.md } });
