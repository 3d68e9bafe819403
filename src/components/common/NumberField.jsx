import ParsedField from './ParsedField.jsx';

const parseNumber = text =>
  /^\d*[.,]?\d{0,2}$/.test(text.trim()) ? Number(text.replace(',', '.')) : null;

/** A field whose value is a number, null if empty, or NaN. `decimal` allows two places. */
export default function NumberField({ decimal, ...props }) {
  return (
    <ParsedField
      kind={decimal ? 'decimal' : 'digits'}
      parse={parseNumber}
      format={String}
      {...props}
    />
  );
}
