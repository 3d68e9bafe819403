import { VISIT_MINUTES } from '@footround/domain/records/diary';
import { usePractice } from '../../../hooks/useSession.js';
import { formatDuration } from '../../../utils/dates.js';
import { Stepper } from '../../common/index.js';

const USUAL = [
  10, 15, 20, 30, 40, 45, 60, 75, 90, 120, 150, 180, 240, 360, 480,
];

/** Steps through the usual lengths of a visit, the practice's own among them. */
export default function DurationField({ value, onChange, ...field }) {
  const { defaultVisitMin } = usePractice();
  const { min, max } = VISIT_MINUTES;
  const lengths = [min, max, defaultVisitMin, ...USUAL];
  const stepTowards = next =>
    next > value
      ? Math.min(...lengths.filter(length => length > value))
      : Math.max(...lengths.filter(length => length < value));
  return (
    <Stepper
      {...{ value, min, max }}
      format={formatDuration}
      onChange={next => onChange(stepTowards(next))}
      {...field}
    />
  );
}
