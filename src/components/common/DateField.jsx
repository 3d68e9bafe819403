import { formatDate } from '../../utils/dates.js';
import TileField from './TileField.jsx';
import useDatePicker from './useDatePicker.jsx';

/** A date tile. `value`, `minimumDate` and `maximumDate` are `YYYY-MM-DD` days. */
export default function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  yearFirst,
  format = formatDate,
  ...field
}) {
  const { pickDay } = useDatePicker();

  async function choose() {
    const day = await pickDay({
      title: field.label,
      value,
      minimumDate,
      maximumDate,
      yearFirst,
    });
    if (day) {
      onChange(day);
    }
  }

  return (
    <TileField
      icon="calendar-outline"
      text={value && format(value)}
      onPress={choose}
      {...field}
    />
  );
}
