import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSheets } from './useSheets.js';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  body: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/**
 * Asks before a screen with unsaved typing is left. Returns `allowLeave`: call
 * it after a save, before navigating away.
 */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await sheets.confirm(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
