import { identityKey } from '@footround/domain/patients/duplicates';
import { useState } from 'react';
import { v7 as uuid } from 'uuid';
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
 * duplicate. The task's value is `{ patient, saved }`, where a patient not saved
 * is the duplicate that was chosen instead; or null, to keep editing.
 */
export function useSavePatient(stored) {
  const runtime = useRuntime();
  const sheets = useSheets();
  // Fixed from the start, so that a second tap cannot add them twice.
  const [id] = useState(() => stored?.id ?? uuid());

  return useTask(async changes => {
    const person = { ...stored, ...changes, id };
    const samePerson = stored && identityKey(stored) === identityKey(person);
    const matches = samePerson
      ? []
      : await runtime.store.read(likelyDuplicates, person);
    if (matches.length) {
      const answer = await sheets.open(DuplicateSheet, {
        matches,
        canChoose: !stored,
      });
      if (!answer) {
        return null;
      }
      if (answer.existing) {
        return { patient: answer.existing, saved: false };
      }
    }
    const patient = await runtime.store.act(savePatient, { ...changes, id });
    return { patient, saved: true };
  });
}
