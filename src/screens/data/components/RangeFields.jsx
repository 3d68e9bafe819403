import {
  addPeriods,
  firstDayOf,
  lastDayOf,
  periodOf,
} from '@footround/domain/invoices/periods';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ChoiceChips,
  Column,
  DateField,
  Text,
} from '../../../components/common/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { space } from '../../../styles/theme.js';
import { formatDate } from '../../../utils/dates.js';

function taxYear(today, offset) {
  const year = addPeriods('taxYear', periodOf('taxYear', today), offset);
  return { from: firstDayOf('taxYear', year), to: lastDayOf('taxYear', year) };
}

const CHOICES = {
  all: { label: 'All dates', rangeOn: () => ({}) },
  thisYear: { label: 'This tax year', rangeOn: today => taxYear(today, 0) },
  lastYear: { label: 'Last tax year', rangeOn: today => taxYear(today, -1) },
  chosen: {
    label: 'Choose dates',
    rangeOn: today => ({ ...taxYear(today, 0), to: today }),
  },
};

const OPTIONS = Object.entries(CHOICES).map(([value, { label }]) => ({
  value,
  label,
}));

/** Chooses `{ from, to }`, or `{}` for all dates. */
export default function RangeFields({ range: { from, to }, onChange }) {
  const today = useToday();
  const [choice, setChoice] = useState('all');

  function choose(value) {
    setChoice(value);
    onChange(CHOICES[value].rangeOn(today));
  }

  return (
    <Column style={styles.fields}>
      <ChoiceChips
        aria-label="Dates"
        options={OPTIONS}
        value={choice}
        onChange={choose}
      />
      {choice === 'chosen' ? (
        <>
          <DateField
            label="First day"
            value={from}
            onChange={day => onChange({ from: day, to: day > to ? day : to })}
          />
          <DateField
            label="Last day"
            value={to}
            onChange={day =>
              onChange({ from: day < from ? day : from, to: day })
            }
          />
        </>
      ) : (
        choice !== 'all' && (
          <Text color="secondary">
            {formatDate(from)} to {formatDate(to)}
          </Text>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.lg } });
