import { MINUTE_MS, toInstant } from '@footround/domain/days';
import { createCalendar } from './calendar.js';
import { createChance } from './chance.js';
import { CATALOGUE, PRACTICE } from './practice.js';
import { rounds } from './rounds.js';

// `visitsPerDay` is that of the history. The last four weeks have eight a day
// at every size, so `tenfold` differs from `decade` only in its past.
export const SIZES = {
  empty: { weeks: 0, visitsPerDay: 0 },
  month: { weeks: 4, visitsPerDay: 8 },
  sample: { weeks: 18, visitsPerDay: 4 },
  decade: { weeks: 520, visitsPerDay: 8 },
  tenfold: { weeks: 520, visitsPerDay: 80 },
};

/**
 * An invented practice as wire writes, one at a time: each record once, and
 * after its parents. The same arguments give the same writes.
 */
export function* samplePractice({
  practitionerId,
  now,
  seed = 1,
  size = 'sample',
  timeZone = 'Europe/London',
}) {
  const chance = createChance(seed);
  const calendar = createCalendar({ now, timeZone, ...SIZES[size] });
  const write = (type, time, data) => ({
    type,
    id: data.id,
    updatedAt: toInstant(Math.min(time, now)),
    data,
  });

  const [opened] = calendar.days[0].starts;
  yield write('practitioner', opened, {
    ...PRACTICE,
    id: practitionerId,
    timeZone,
    workingHours: calendar.weekdays.map(weekday => ({
      weekday,
      from: '08:30',
      to: '17:30',
    })),
  });

  const catalogue = {};
  for (const [code, entry] of Object.entries(CATALOGUE)) {
    const [name, priceMinor, durationMin, advice = null] = entry;
    catalogue[code] = {
      id: chance.id(),
      code,
      name,
      priceMinor,
      durationMin,
      advice,
    };
    yield write('treatment', opened, catalogue[code]);
  }

  if (size === 'empty') {
    return;
  }

  // Days to come leave their last slot free.
  const away = calendar.days.find(({ offset }) => offset === 2).starts.at(-1);
  yield write('timeOff', now, {
    id: chance.id(),
    start: toInstant(away),
    end: toInstant(away + 90 * MINUTE_MS),
    reason: 'Autoclave service',
  });

  let invoices = 0;
  yield* rounds(SIZES[size], {
    now,
    chance,
    calendar,
    catalogue,
    write,
    nextInvoiceSeq: () => ++invoices,
    clockTime: new Intl.DateTimeFormat('en-GB', {
      timeZone,
      timeStyle: 'short',
    }).format,
  });
}
