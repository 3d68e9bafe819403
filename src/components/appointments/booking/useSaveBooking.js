import { useToday } from '../../../hooks/useNow.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import { bookVisits, moveVisits } from '../../../store/diary/actions.js';
import { formatStart } from '../visitWords.js';

/** Saves a plan's visits as a task, and says what was done. */
export function useSaveBooking({ editing, onSaved, onClash }) {
  const runtime = useRuntime();
  const toast = useToast();
  const today = useToday();

  async function save(values, planned) {
    const starts = planned.map(visit => visit.start);
    const [first, ...later] = editing
      ? await runtime.store.act(moveVisits, planned)
      : await runtime.store.act(bookVisits, { ...values, starts });
    const done = editing ? 'Saved' : 'Booked';
    const rest = later.length ? `, and ${later.length} more` : '';
    toast.success(`${done}: ${formatStart(first.start, today)}${rest}`);
    onSaved(first);
  }

  function onError(error) {
    if (error.code !== 'clash') {
      return toast.error(error.message);
    }
    const when = formatStart(error.details.start, today);
    toast.error(`Not saved. ${when} is not free.`);
    onClash(error.details.start);
  }

  return useTask(save, { onError });
}
