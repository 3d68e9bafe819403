import { StyleSheet, Switch, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme.js';
import Field from './Field.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

const TRACK = { false: colors.inputBorder, true: colors.primary };

/** A `label` and `hint` with a switch. The whole row is the target. */
export default function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  ...field
}) {
  const on = Boolean(value);
  return (
    <Field {...field}>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={on}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!on)}
        style={styles.row}
      >
        <View style={layout.fill}>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="small" color="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
        <View aria-hidden inert style={styles.picture}>
          <Switch
            value={on}
            trackColor={TRACK}
            thumbColor={colors.card}
            activeThumbColor={colors.card}
            ios_backgroundColor={TRACK.false}
          />
        </View>
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { pointerEvents: 'none' },
});
