import { useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while mounted. The last to mount gets it. */
export function useBackButton(onBack) {
  const latest = useRef(null);
  latest.current = onBack;

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        latest.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
