import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../hooks/useToast.js';
import {
  BAR_TEXT_SCALE,
  layout,
  radius,
  shadows,
  space,
  tones,
} from '../../styles/theme.js';
import IconBox from './IconBox.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

const readingTimeMs = message => 2000 + message.length * 60;

/** Shows one toast at a time over its children; see hooks/useToast.js. */
export default function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const { top } = useSafeAreaInsets();

  const controls = useMemo(() => {
    const show = tone => message => setToast({ tone, message });
    return {
      success: show('good'),
      info: show('info'),
      warning: show('warning'),
      error: show('danger'),
    };
  }, []);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        () => setToast(null),
        readingTimeMs(toast.message),
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Row
          accessible
          role="status"
          style={[
            styles.toast,
            { top: top + space.xs, backgroundColor: tones[toast.tone].tint },
          ]}
        >
          <IconBox
            icon={tones[toast.tone].icon}
            tone={toast.tone}
            size={32}
            round
            solid
          />
          <Text
            variant="label"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={layout.fill}
          >
            {toast.message}
          </Text>
        </Row>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Taps pass through to the header under it.
  toast: {
    ...shadows.raised,
    pointerEvents: 'none',
    position: 'absolute',
    left: space.md,
    right: space.md,
    padding: 10,
    borderRadius: radius.card,
  },
});
