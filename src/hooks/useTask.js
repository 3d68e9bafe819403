import { useCallback, useRef, useState } from 'react';
import { useToast } from './useToast.js';

/**
 * Guards async work behind a button. `run(...args)` never throws: it resolves
 * to `{ ok: true, value }` or `{ ok: false, error }`. A call made while one is
 * running is ignored, and is not ok. A failure goes to `onError`, or a toast.
 */
export function useTask(work, { onError } = {}) {
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latest = useRef(null);
  latest.current = {
    work,
    onError: onError ?? (error => toast.error(error.message)),
  };

  const run = useCallback(async (...args) => {
    if (running.current) {
      return { ok: false };
    }
    running.current = true;
    setBusy(true);
    try {
      return { ok: true, value: await latest.current.work(...args) };
    } catch (error) {
      latest.current.onError(error);
      return { ok: false, error };
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);

  return { run, busy };
}
