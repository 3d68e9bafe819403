import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTask } from '../../hooks/useTask.js';

/** What the server would keep, and until when, in the shape that Loaded takes. */
export function useDeletionPlan() {
  const { backend } = useRuntime();
  const [result, setResult] = useState({});
  const { run } = useTask(
    async () => {
      setResult({});
      setResult({ data: await backend.getDeletionPlan() });
    },
    { onError: error => setResult({ error }) },
  );

  useEffect(() => {
    run();
  }, [run]);

  return { ...result, retry: run };
}
