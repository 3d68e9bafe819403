import {
  SafeAreaProvider as Provider,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { switches } from '../switches.js';

export * from 'react-native-safe-area-context';

const NONE = { top: 0, right: 0, bottom: 0, left: 0 };
const INSETS = switches.notch ? { ...NONE, top: 59, bottom: 34 } : NONE;

export function SafeAreaProvider({ children, ...props }) {
  return (
    <Provider {...props}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </Provider>
  );
}
