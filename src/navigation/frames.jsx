// What the navigators put around each screen.
import { useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import CrashBoundary from '../components/common/CrashBoundary.jsx';
import { HeaderContext } from '../components/common/Screen.jsx';

export function PushedFrame({ navigation, children }) {
  const header = useMemo(
    () => ({ onBack: () => navigation.goBack() }),
    [navigation],
  );
  return (
    <HeaderContext value={header}>
      <CrashBoundary>{children}</CrashBoundary>
    </HeaderContext>
  );
}

export function TabFrame({ navigation, children }) {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar.
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const header = useMemo(
    () => ({ onSettings: () => navigation.navigate('Settings') }),
    [navigation],
  );
  return (
    <SafeAreaInsetsContext value={aboveTabBar}>
      <HeaderContext value={header}>
        <CrashBoundary>{children}</CrashBoundary>
      </HeaderContext>
    </SafeAreaInsetsContext>
  );
}
