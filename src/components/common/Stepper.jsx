import { StyleSheet } from 'react-native';
import Field from './Field.jsx';
import IconButton from './IconButton.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** Minus and plus around a number, from `min` to `max` by `step`. `format` words it. */
export default function Stepper({
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  format = String,
  'aria-label': spoken,
  ...field
}) {
  const name = spoken ?? field.label;
  return (
    <Field {...field}>
      <Row gap="xs">
        <IconButton
          icon="minus"
          tone="info"
          label={`Decrease ${name}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <Text variant="strong" center aria-live="polite" style={styles.value}>
          {format(value)}
        </Text>
        <IconButton
          icon="plus"
          tone="info"
          label={`Increase ${name}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, minWidth: 32 },
});
