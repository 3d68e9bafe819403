import { useMemo } from 'react';
import { useWindowDimensions as useBrowserWindow } from 'react-native-web';
import { switches } from '../switches.js';

/** The phone's frame, which on a desktop is smaller than the window. */
export function useWindowDimensions() {
  const browser = useBrowserWindow();
  return useMemo(() => {
    const phone = document.getElementById('phone');
    return {
      ...browser,
      width: phone.clientWidth,
      height: phone.clientHeight,
      fontScale: switches.fontScale,
    };
  }, [browser]);
}
