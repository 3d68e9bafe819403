// Takings are totalled over a `span`: a day ("2027-03-16"), a month ("2027-03")
// or a UK tax year ("2026", which runs from 6 April 2026 to 5 April 2027).
import { addDays } from '../days.js';
import { twoDigits } from '../words.js';

const taxYearOf = day =>
  String(Number(day.slice(0, 4)) - (day.slice(5) < '04-06' ? 1 : 0));

function addMonths(month, count) {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
  const moved = index + count;
  return `${Math.floor(moved / 12)}-${twoDigits((moved % 12) + 1)}`;
}

const SPANS = {
  day: { of: day => day, add: addDays, firstDay: day => day },
  month: {
    of: day => day.slice(0, 7),
    add: addMonths,
    firstDay: month => `${month}-01`,
  },
  taxYear: {
    of: taxYearOf,
    add: (year, count) => String(Number(year) + count),
    firstDay: year => `${year}-04-06`,
  },
};

export const periodOf = (span, day) => SPANS[span].of(day);

export const addPeriods = (span, period, count) =>
  SPANS[span].add(period, count);

export const firstDayOf = (span, period) => SPANS[span].firstDay(period);

export const lastDayOf = (span, period) =>
  addDays(firstDayOf(span, addPeriods(span, period, 1)), -1);
