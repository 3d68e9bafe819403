import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, space, TARGET } from '../../styles/theme.js';
import { TextScaleLimit } from './BarText.jsx';

/** A bare TextInput in the app's type, for a box that shows focus itself. */
export default function Input({ style, ...props }) {
  return (
    <TextInput
      keyboardAppearance="light"
      maxFontSizeMultiplier={useContext(TextScaleLimit)}
      placeholderTextColor={colors.muted}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
