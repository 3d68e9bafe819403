import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';

export const SheetsContext = createContext(null);

/**
 * - `open(Component, props)` shows a component that renders a `<Sheet>`. It
 *   resolves to what that passes to its `close` prop, or undefined if dismissed.
 * - `confirm({ title, body, confirmLabel, cancelLabel, danger })` resolves to
 *   a boolean.
 *
 * In a sheet, `useNavigation()` is that of the screen that opened it.
 */
export function useSheets() {
  const sheetsFor = useContext(SheetsContext);
  const navigation = useContext(NavigationContext);
  return useMemo(() => sheetsFor(navigation), [sheetsFor, navigation]);
}
