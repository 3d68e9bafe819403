import { repeatStarts, shiftedStarts } from '@footround/domain/diary/repeats';
import { useState } from 'react';
import { useQuery } from '../../../hooks/useQuery.js';
import { bookingChecks } from '../../../store/diary/slots.js';

const DETAILS = ['durationMin', 'address', 'reason'];

function newVisits({ start, durationMin, address, repeats, weeks, count }) {
  const starts = repeats ? repeatStarts(start, { weeks, count }) : [start];
  return starts.map((each, index) => ({
    id: `new-${index}`,
    start: each,
    durationMin,
    address,
  }));
}

// A later visit keeps each detail of its own that was not changed on the first.
function movedVisits(values, series) {
  const visits = values.following ? series : series.slice(0, 1);
  const starts = shiftedStarts(visits, values.start);
  const detailsOf = visit =>
    DETAILS.map(name => [
      name,
      values[name] === series[0][name] ? visit[name] : values[name],
    ]);
  return visits.map((visit, index) => ({
    id: visit.id,
    start: starts[index],
    ...Object.fromEntries(detailsOf(visit)),
  }));
}

/**
 * The visits that the form's values come to, each with its `check` (see
 * bookingChecks). `adjust(id, { start } | { skipped })` changes one alone.
 * `series` is the stored visit and those after it, when editing.
 */
export function useBookingPlan(values, series) {
  const pattern = `${values.start} ${values.weeks}`;
  const [adjusted, setAdjusted] = useState({});
  const adjustments = adjusted[pattern] ?? {};

  const draft = series ? movedVisits : newVisits;
  const visits = (values.start ? draft(values, series) : []).map(visit => ({
    ...visit,
    ...adjustments[visit.id],
  }));
  const kept = visits.filter(visit => !visit.skipped);
  const checks = useQuery(bookingChecks, kept, { keepPrevious: true });

  return {
    visits: visits.map(visit => ({ ...visit, check: checks.data?.[visit.id] })),
    kept,
    error: checks.error,
    adjust: (id, change) =>
      setAdjusted({
        [pattern]: { ...adjustments, [id]: { ...adjustments[id], ...change } },
      }),
  };
}
