import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme.js';
import ChoiceChip from './ChoiceChip.jsx';
import Field from './Field.jsx';
import SideScroll from './SideScroll.jsx';

/**
 * Chooses one of `options` (`{ value, label, count?, icon? }`), or a list of
 * them if `multiple`. `scroll` makes one row that runs out through the gutters.
 */
export default function ChoiceChips({
  options,
  value,
  onChange,
  multiple,
  scroll,
  disabled,
  'aria-label': name,
  ...field
}) {
  const isChosen = option =>
    multiple ? value.includes(option) : value === option;

  function choose(option) {
    if (!multiple) {
      return onChange(option);
    }
    onChange(
      isChosen(option)
        ? value.filter(each => each !== option)
        : [...value, option],
    );
  }

  const chips = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={name ?? field.label}
      style={[styles.chips, !scroll && styles.wrapped]}
    >
      {options.map(({ value: option, ...chip }) => (
        <ChoiceChip
          key={String(option)}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isChosen(option)}
          disabled={disabled}
          onPress={() => choose(option)}
          {...chip}
        />
      ))}
    </View>
  );

  return (
    <Field {...field}>
      {scroll ? <SideScroll>{chips}</SideScroll> : chips}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
});
