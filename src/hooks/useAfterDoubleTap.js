import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * False for a moment after mounting. A button that appears where another was
 * just tapped stays disabled until then.
 */
export function useAfterDoubleTap() {
  const [passed, setPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPassed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return passed;
}
