import { firstDayOf, lastDayOf } from '@footround/domain/invoices/periods';
import {
  formatDate,
  formatMonth,
  formatRelativeDay,
} from '../../../utils/dates.js';

export const SPANS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'taxYear', label: 'Tax year' },
];

const NAMES = {
  day: formatRelativeDay,
  month: month => formatMonth(firstDayOf('month', month)),
  taxYear: year => `${year}–${String(Number(year) + 1).slice(2)}`,
};

/** "Yesterday", "March 2027" or "2026–27". */
export const periodName = (span, period, today) => NAMES[span](period, today);

export const taxYearDates = year =>
  `${formatDate(firstDayOf('taxYear', year))} to ${formatDate(lastDayOf('taxYear', year))}`;

/** "March 2027", or "6–30 April 2026" for the `days` of one in a tax year. */
export function monthName({ period, days }) {
  const range = days?.map(day => Number(day.slice(8))).join('–');
  return [range, NAMES.month(period)].filter(Boolean).join(' ');
}
