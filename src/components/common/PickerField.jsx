import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSheets } from '../../hooks/useSheets.js';
import { colors, fonts } from '../../styles/theme.js';
import Button from './Button.jsx';
import Field, { inputBox } from './Field.jsx';
import Sheet from './Sheet.jsx';
import TileField from './TileField.jsx';

// By position, since the native pickers hand some values back as text.
function OptionPicker({ label, options, index, onPick, ...props }) {
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(index)}
      onValueChange={(_value, picked) => onPick(picked)}
      {...props}
    >
      {options.map((option, position) => (
        <Picker.Item
          key={position}
          label={option.label}
          value={String(position)}
          // Android takes its type from each item, and iOS from `itemStyle`.
          style={Platform.OS === 'android' ? styles.option : undefined}
        />
      ))}
    </Picker>
  );
}

function WheelSheet({ label, options, initial, close }) {
  const [index, setIndex] = useState(initial);
  return (
    <Sheet
      title={label}
      footer={<Button label="Done" onPress={() => close(options[index])} />}
    >
      <OptionPicker
        {...{ label, options, index }}
        onPick={setIndex}
        itemStyle={styles.option}
      />
    </Sheet>
  );
}

/** The platform's picker over `options` (`{ value, label }`), one of which is `value`. */
export default function PickerField({
  options,
  value,
  onChange,
  disabled,
  ...field
}) {
  const sheets = useSheets();
  const { label, error } = field;
  const index = Math.max(
    options.findIndex(option => option.value === value),
    0,
  );

  async function openWheel() {
    const chosen = await sheets.open(WheelSheet, {
      label,
      options,
      initial: index,
    });
    if (chosen) {
      onChange(chosen.value);
    }
  }

  // On iOS the picker is a tall wheel, which belongs in a sheet.
  return Platform.OS === 'ios' ? (
    <TileField
      text={options[index]?.label}
      disabled={disabled}
      onPress={openWheel}
      {...field}
    />
  ) : (
    <Field {...field}>
      <View style={inputBox({ error, disabled })}>
        <OptionPicker
          {...{ label, options, index }}
          enabled={!disabled}
          dropdownIconColor={colors.secondary}
          onPick={picked => onChange(options[picked].value)}
          style={[styles.option, styles.dropdown]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { color: colors.text, fontFamily: fonts.medium },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontSize: 16,
    borderWidth: 0,
    backgroundColor: colors.clear,
  },
});
