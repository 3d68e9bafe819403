import { useState } from 'react';
import TextField from './TextField.jsx';

/**
 * A TextField for a number, which keeps the text as typed. `onChange` gets null
 * for nothing, and NaN where `parse` gives null.
 */
export default function ParsedField({
  value = null,
  onChange,
  parse,
  format,
  ...props
}) {
  const [typed, setTyped] = useState(null);

  function change(text) {
    const parsed = text.trim() ? (parse(text) ?? NaN) : null;
    setTyped({ text, parsed });
    onChange(parsed);
  }

  const formatted = Number.isFinite(value) ? format(value) : '';
  const text = typed && Object.is(typed.parsed, value) ? typed.text : formatted;
  return (
    <TextField selectTextOnFocus value={text} onChange={change} {...props} />
  );
}
