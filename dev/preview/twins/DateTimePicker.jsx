import moment from 'moment';
import { createRoot } from 'react-dom/client';

const MODES = {
  date: { type: 'date', label: 'Pick a date', format: 'YYYY-MM-DD' },
  time: { type: 'time', label: 'Pick a time', format: 'HH:mm' },
};

// Like the phone's pickers, a date keeps its time and a time keeps its date.
function report({ mode = 'date', value, onValueChange, onChange }, text) {
  const parts = {
    date: moment(value).format(MODES.date.format),
    time: moment(value).format(MODES.time.format),
    [mode]: text,
  };
  const picked = new Date(`${parts.date}T${parts.time}`);
  const event = { type: 'set', nativeEvent: { timestamp: picked.getTime() } };
  (onValueChange ?? onChange)(event, picked);
}

function PickerInput({ options, onChange }) {
  const { type, label, format } = MODES[options.mode ?? 'date'];
  const dayOf = date =>
    date && type === 'date' ? moment(date).format(format) : undefined;
  return (
    <input
      className="picker"
      required
      type={type}
      aria-label={label}
      defaultValue={moment(options.value).format(format)}
      // A year that is half typed is then out of range, and is not reported.
      min={dayOf(options.minimumDate ?? '1000-01-01')}
      max={dayOf(options.maximumDate ?? '9999-12-31')}
      onChange={onChange}
    />
  );
}

/** The picker that iOS draws in the screen. */
export default function DateTimePicker(options) {
  const onChange = ({ target }) =>
    target.validity.valid && report(options, target.value);
  return (
    <PickerInput key={options.mode} options={options} onChange={onChange} />
  );
}

/** The dialog that Android opens over it. */
export const DateTimePickerAndroid = {
  open(options) {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    const root = createRoot(dialog);
    root.render(
      <form method="dialog">
        <PickerInput options={options} />
        <div>
          <button type="button" onClick={() => dialog.close()}>
            Cancel
          </button>
          <button value="set">OK</button>
        </div>
      </form>,
    );
    dialog.onclose = () => {
      const { value } = dialog.querySelector('input');
      root.unmount();
      dialog.remove();
      return dialog.returnValue
        ? report(options, value)
        : options.onDismiss?.();
    };
    dialog.showModal();
  },
};
