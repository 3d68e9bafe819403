import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { inputBox } from '../../../components/common/Field.jsx';
import { Field, Input, Row, Text } from '../../../components/common/index.js';
import { colors, space } from '../../../styles/theme.js';

/** A box for each digit, under one unseen field so that paste and autofill work. */
export default function CodeBoxes({ label, length, value, error, onChange }) {
  const [focused, setFocused] = useState(false);
  const next = Math.min(value.length, length - 1);

  function change(text) {
    const digits = text.replace(/\D/g, '');
    // A whole code pasted after some digits takes their place.
    const pasted = digits.length === value.length + length;
    onChange(pasted ? digits.slice(-length) : digits.slice(0, length));
  }

  return (
    <Field label={label} error={error} focused={focused}>
      <View>
        <Row aria-hidden gap="xs">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                inputBox({ focused: focused && index === next }),
                styles.box,
                index === length / 2 && styles.secondHalf,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoFocus
          caretHidden
          inputMode="numeric"
          // To Android, a one-time code is one that comes by text message.
          autoComplete={
            Platform.OS === 'android' ? 'email-otp' : 'one-time-code'
          }
          selectionColor={colors.clear}
          selection={{ start: value.length, end: value.length }}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: space.sm,
  },
  secondHalf: { marginLeft: space.sm },
  // iOS sends no touches to a view that is any fainter.
  unseen: { color: colors.clear, opacity: 0.02 },
});
