// Who is seen when. Each weekday has its district; patients come back at their
// own interval until they lapse, and new ones take the places that are left.
import { DAY_MS, MINUTE_MS, toInstant } from '@footround/domain/days';
import { VISIT_HOURS, VISIT_MIN } from './calendar.js';
import { CAST, NEWCOMER } from './cast.js';
import { COMPLAINTS } from './complaints.js';
import { plannedOutcome, usualOutcome } from './outcomes.js';
import { aPerson, DISTRICTS, GPS } from './people.js';
import { visitOf } from './visits.js';

const WEEK = 5;
const LAPSES_PER_VISIT = 0.087;

function* register(regular, start, { chance, write, now }) {
  const { complaint, ...person } = regular.person;
  const joined = Math.min(start - 2 * DAY_MS, now);
  const at = toInstant(joined);
  regular.complaint =
    COMPLAINTS[complaint ?? chance.pick(Object.keys(COMPLAINTS))];
  regular.patient = {
    id: chance.id(),
    gpName: chance.pick(GPS),
    alerts: [],
    alertsAskedAt: at,
    historyReviewedAt: at,
    footRisk: 'low',
    consentTreatment: true,
    consentTreatmentAt: at,
    consentMessaging: true,
    consentMessagingAt: at,
    recallWeeks: 6,
    ...person,
  };
  yield write('patient', joined, regular.patient);
}

function* see(regular, { day, offset }, start, outcome, story) {
  const first = !regular.patient;
  if (first) {
    yield* register(regular, start, story);
  }
  const { patient, complaint } = regular;
  const done = start + VISIT_MIN * MINUTE_MS <= story.calendar.doneUntil;
  yield* visitOf(
    {
      patient,
      complaint,
      first,
      day,
      offset,
      start,
      outcome: done ? outcome : 'toCome',
    },
    story,
  );
}

/** Every patient and visit, a day at a time. */
export function* rounds({ weeks, visitsPerDay }, story) {
  const { chance, calendar } = story;
  const cast = CAST.map(person => ({ person }));
  const castInterval = Math.min(6, weeks) * WEEK;
  const due = new Map();
  const expect = (offset, regulars) =>
    due.set(offset, [...(due.get(offset) ?? []), ...regulars]);

  function* castDay(date) {
    const round = date.offset ? cast : [...cast, { person: NEWCOMER }];
    for (const [slot, regular] of round.entries()) {
      // The first two are a couple, seen back to back.
      const start = slot
        ? date.starts[slot]
        : date.starts[1] - VISIT_MIN * MINUTE_MS;
      yield* see(regular, date, start, 'paid', story);
    }
  }

  function* usualDay(date, waiting) {
    const { offset, starts } = date;
    const district = DISTRICTS.at(offset % WEEK);
    const newcomer = more => ({
      person: { ...aPerson(chance, district, calendar.today), ...more },
    });
    const places = offset < -4 * WEEK ? visitsPerDay : VISIT_HOURS.length;
    const visits =
      offset > WEEK
        ? Math.min(places - 2, waiting.length)
        : places - (offset > 0);

    for (let slot = 0; slot < visits; slot += 1) {
      const planned = plannedOutcome(offset, slot);
      const regular =
        planned === 'dueBack'
          ? newcomer({ recallWeeks: 3 })
          : (waiting.shift() ?? newcomer());
      const outcome = planned ?? usualOutcome(offset, chance);
      yield* see(regular, date, starts[slot % starts.length], outcome, story);

      const lapses = !planned && chance.happens(LAPSES_PER_VISIT);
      if (offset < 0 && planned !== 'dueBack' && !lapses) {
        expect(offset + regular.patient.recallWeeks * WEEK, [regular]);
      }
    }
  }

  for (const date of calendar.days) {
    const { offset } = date;
    const waiting = due.get(offset) ?? [];
    due.delete(offset);
    yield* offset <= 0 && offset % castInterval === 0
      ? castDay(date)
      : usualDay(date, waiting);
    expect(offset + WEEK, waiting);
  }
}
