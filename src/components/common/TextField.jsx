import { useState } from 'react';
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
  const [focused, setFocused] = useState(false);

  return (
    <Field {...{ label, optional, hint, error, focused, fill, style }}>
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
