import { LIMITS } from '@footround/domain/limits';
import {
  ALREADY_LISTED,
  tooLarge,
} from '@footround/domain/patientFile/refusals';
import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTask } from '../../hooks/useTask.js';
import { importPatients } from '../../store/patients/importing.js';
import { sendUnsentWork } from '../../sync/unsentWork.js';

const isListed = row => row.problems.includes(ALREADY_LISTED);

const sorted = rows => ({
  ready: rows.filter(row => !row.problems.length),
  faulty: rows.filter(row => row.problems.length && !isListed(row)),
  listed: rows.filter(isListed),
});

/**
 * The steps of an import. `choose` gives a `preview`: the file's `name`, its
 * `columns`, and its rows as `ready`, `faulty` and `listed`. `add` moves
 * `progress` from 0 to 1, and then sets how many were `added`.
 */
export function useImport() {
  const runtime = useRuntime();
  const [state, setState] = useState({});
  const update = fields => setState(before => ({ ...before, ...fields }));

  const choose = useTask(
    async () => {
      const file = await runtime.device.files.pickCsv();
      if (!file) {
        return;
      }
      if (file.size > LIMITS.importBytes) {
        throw tooLarge();
      }
      setState({});
      // So that the server knows who is listed already.
      await sendUnsentWork(runtime);
      const { columns, rows } = await runtime.backend.previewImport(file.body);
      if (!rows.length) {
        throw new Error('This file has a header, but no patients under it.');
      }
      setState({ preview: { name: file.name, columns, ...sorted(rows) } });
    },
    { onError: error => setState({ failure: error.message }) },
  );

  const add = useTask(
    async () => {
      const patients = state.preview.ready.map(row => row.patient);
      const added = await importPatients(runtime.store, patients, progress =>
        update({ progress, failure: null }),
      );
      update({ added });
    },
    { onError: error => update({ failure: error.message }) },
  );

  return { ...state, choose, add };
}
