import TileField from './TileField.jsx';
import useDatePicker from './useDatePicker.jsx';

/** A time tile, whose `value` is such as "09:30". */
export default function TimeField({
  value,
  onChange,
  minuteInterval,
  ...field
}) {
  const { pickTime } = useDatePicker();

  async function choose() {
    const time = await pickTime({ title: field.label, value, minuteInterval });
    if (time) {
      onChange(time);
    }
  }

  return (
    <TileField icon="clock-outline" text={value} onPress={choose} {...field} />
  );
}
