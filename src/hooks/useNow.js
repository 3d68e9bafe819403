import { localDay, MINUTE_MS } from '@footround/domain/days';
import { useCallback, useEffect, useState } from 'react';
import { useForeground } from './useForeground.js';

function useClock(read) {
  const [value, setValue] = useState(read);
  const update = useCallback(() => setValue(read()), [read]);

  // Timers stand still while the app is in the background.
  useForeground(update);
  useEffect(() => {
    let timer;
    function waitForNextMinute() {
      timer = setTimeout(
        () => {
          update();
          waitForNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    waitForNextMinute();
    return () => clearTimeout(timer);
  }, [update]);

  return value;
}

const readNow = () => Date.now();
const readToday = () => localDay(Date.now());

/** The time in milliseconds, renewed each minute. */
export const useNow = () => useClock(readNow);

/** Today as `YYYY-MM-DD`, which turns over at midnight. */
export const useToday = () => useClock(readToday);
