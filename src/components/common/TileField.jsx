import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.js';
import Field, { inputBox } from './Field.jsx';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** A field that shows its `text` (or `placeholder`) and opens a chooser when tapped. */
export default function TileField({
  icon,
  text,
  placeholder = 'Choose',
  onPress,
  disabled,
  'aria-label': name,
  ...field
}) {
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${name ?? field.label}, ${text || placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={inputBox({ error: field.error, disabled })}
      >
        {icon && <Icon name={icon} size={20} color="primary" />}
        <Text
          variant={text ? 'strong' : 'body'}
          color={text ? 'text' : 'muted'}
          style={styles.text}
        >
          {text || placeholder}
        </Text>
        {!icon && <Icon name={disabled ? 'lock-outline' : 'chevron-down'} />}
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: space.sm },
});
