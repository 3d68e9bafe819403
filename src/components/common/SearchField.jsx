import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { radius } from '../../styles/theme.js';
import { inputBox } from './Field.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import Input from './Input.jsx';

/** A rounded search box with a clear button. `onChange` gets the text. */
export default function SearchField({
  label,
  value,
  onChange,
  style,
  ...input
}) {
  const cramped = useCramped();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputBox({ focused }), styles.pill, style]}>
      <Icon name="magnify" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={cramped ? 'Search' : label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 50, paddingRight: 0, borderRadius: radius.full },
});
