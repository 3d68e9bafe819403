import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import { backToBooked } from '../../../store/diary/actions.js';

const DISCARD_DRAFT = {
  title: 'Put this visit back to booked?',
  body: 'Its draft note will be discarded.',
  confirmLabel: 'Discard draft',
  cancelLabel: 'Keep the note',
  danger: true,
};

/** A task that undoes a visit's start or no-show. */
export function useBackToBooked(visit) {
  const runtime = useRuntime();
  const sheets = useSheets();
  const toast = useToast();

  return useTask(async () => {
    const started = visit.status === 'in_progress';
    if (started && !(await sheets.confirm(DISCARD_DRAFT))) {
      return;
    }
    await runtime.store.act(backToBooked, visit.id);
    if (started) {
      await runtime.drafts.remove(visit.id);
    }
    toast.success('Back to booked');
  });
}
