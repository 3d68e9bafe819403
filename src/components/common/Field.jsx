import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme.js';
import { useReveal } from './ScrollBody.jsx';
import Text from './Text.jsx';

/**
 * A `label` over any input, and its `error` or `hint` under it. `ref.focus()`
 * scrolls to it, and while `focused` it stays clear of the keyboard.
 */
export default function Field({
  ref,
  label,
  optional,
  hint,
  error,
  focused,
  fill,
  style,
  children,
}) {
  const frame = useRef(null);
  const height = useRef(0);
  const { reveal, follow, catchUp } = useReveal();
  useImperativeHandle(ref, () => ({ focus: () => reveal(frame.current) }), [
    reveal,
  ]);

  useEffect(() => {
    if (focused) {
      follow(frame.current);
      return () => follow(null);
    }
  }, [focused, follow]);

  useEffect(() => {
    if (focused && error) {
      reveal(frame.current);
    }
  }, [focused, error, reveal]);

  // iOS lets a field grow under the keyboard.
  function onLayout({ nativeEvent }) {
    if (focused && nativeEvent.layout.height > height.current) {
      catchUp();
    }
    height.current = nativeEvent.layout.height;
  }

  return (
    <View
      ref={frame}
      onLayout={onLayout}
      collapsable={false}
      style={[styles.field, fill && layout.fill, style]}
    >
      {label ? (
        <Text variant="label">
          {label}
          {optional && (
            <Text variant="small" color="secondary">
              {' '}
              (optional)
            </Text>
          )}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The style of the outlined box that every input sits in. */
export const inputBox = ({ focused, error, disabled }) => [
  styles.box,
  focused && styles.focused,
  error && styles.wrong,
  disabled && styles.fixed,
];

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${colors.onPrimarySoft}`,
  },
  wrong: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 3px ${colors.dangerTint}`,
  },
  // Its value must stay readable, so it is greyed but not faded.
  fixed: {
    opacity: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
});
