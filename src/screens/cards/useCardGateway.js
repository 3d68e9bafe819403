import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSession.js';

/**
 * The gateway connection, shaped like a query's result. Only the server holds
 * it, so it is asked for again when the signal returns. `show` takes a newer one.
 */
export function useCardGateway() {
  const { backend } = useRuntime();
  const online = useSyncStatus(sync => sync.online);
  const [result, setResult] = useState({});
  const [tries, setTries] = useState(0);
  const show = useCallback(data => setResult({ data }), []);
  const known = Boolean(result.data);

  useEffect(() => {
    let wanted = !known;
    if (wanted) {
      setResult({});
      backend.getCardGateway().then(
        data => wanted && setResult({ data }),
        error => wanted && setResult({ error }),
      );
    }
    return () => {
      wanted = false;
    };
  }, [backend, known, online, tries]);

  return { ...result, show, retry: () => setTries(tries + 1) };
}
