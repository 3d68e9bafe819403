import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { colors } from '../../styles/theme.js';

/**
 * Keeps the whole app above the keyboard, so no screen or sheet has to. Android
 * needs the padding too: edge to edge, its window does not resize. Safe areas
 * are measured inside it, so the home bar's inset goes while the keyboard is up.
 */
export default function KeyboardFrame({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {children}
      </SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
});
