import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Field, { inputBox } from './Field.jsx';
import Icon from './Icon.jsx';
import Input from './Input.jsx';
import Text from './Text.jsx';

const KEYPADS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  capitals: { autoCapitalize: 'characters', autoCorrect: false },
  exact: { autoCapitalize: 'none', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
};

/** A labelled input. `kind` picks the keypad, `onChange` gets the text, and the rest goes to TextInput. */
export default function TextField({
  label,
  optional,
  hint,
  error,
  fill,
  style,
  kind,
  icon,
  prefix,
  suffix,
  trailing,
  disabled,
  value,
  onChange,
  onFocus,
  onBlur,
  inputStyle,
  ...input
}) {
  const field = useRef(null);
  const [focused, setFocused] = useState(false);

  useEffect(() => {
    if (focused) {
      const { keepInSight } = field.current;
      keepInSight(true);
      return () => keepInSight(false);
    }
  }, [focused]);

  useEffect(() => {
    if (focused && error) {
      field.current.focus();
    }
  }, [focused, error]);

  return (
    <Field ref={field} {...{ label, optional, hint, error, fill, style }}>
      <View style={inputBox({ focused, error, disabled })}>
        {icon && <Icon name={icon} color={focused ? 'primary' : 'muted'} />}
        {prefix ? (
          <Text variant="strong" color="secondary">
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint || undefined}
          readOnly={disabled}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[input.multiline && styles.tall, inputStyle]}
          {...KEYPADS[kind]}
          {...input}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 92, textAlignVertical: 'top' },
});
