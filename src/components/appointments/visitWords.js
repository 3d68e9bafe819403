import { visitEnd } from '@footround/domain/diary/times';
import { formatRelativeDay, formatTime } from '../../utils/dates.js';

/** A Chip's `label` and `tone` for each status of a visit. */
export const VISIT_STATUS = {
  booked: { label: 'Booked', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'warning' },
  completed: { label: 'Completed', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  no_show: { label: 'No-show', tone: 'danger' },
};

/** "10:00–10:45" */
export const formatVisitTimes = visit =>
  `${formatTime(visit.start)}–${formatTime(visitEnd(visit))}`;

/** "Tue 16 Mar at 10:00", "Tomorrow at 10:00" */
export const formatStart = (start, today) =>
  `${formatRelativeDay(start, today)} at ${formatTime(start)}`;
