import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/**
 * False for a moment after something is `shown`. It is the `ready` of a weighty
 * button that appears just where the last one was tapped.
 */
export function useAfterDoubleTap(shown = true) {
  const [past, setPast] = useState(false);
  useEffect(() => {
    if (shown) {
      const timer = setTimeout(() => setPast(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setPast(false);
      };
    }
  }, [shown]);
  return past;
}
