import { identityKey } from '@footround/domain/patients/duplicates';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import {
  likelyDuplicates,
  savePatient,
} from '../../store/patients/patients.js';
import DuplicateSheet from './DuplicateSheet.jsx';

/**
 * Saves a new patient, or changes to `stored`, after pointing out any likely
 * duplicate. The task's value is the patient to go on with, who may be that
 * duplicate, or undefined to keep editing.
 */
export function useSavePatient(stored) {
  const runtime = useRuntime();
  const sheets = useSheets();

  return useTask(async changes => {
    const person = { ...stored, ...changes };
    const samePerson = stored && identityKey(stored) === identityKey(person);
    const matches = samePerson
      ? []
      : await runtime.store.read(likelyDuplicates, person);
    if (matches.length) {
      const answer = await sheets.open(DuplicateSheet, {
        matches,
        canChoose: !stored,
      });
      if (answer?.existing !== null) {
        return answer?.existing;
      }
    }
    return runtime.store.act(savePatient, { ...changes, id: stored?.id });
  });
}
