import {
  CURRENCY_SYMBOLS,
  parseMoney,
  plainMoney,
} from '@footround/domain/money';
import ParsedField from './ParsedField.jsx';

/** A field whose value is minor units of `currency`, null if empty, or NaN. */
export default function MoneyField({ currency, ...props }) {
  return (
    <ParsedField
      kind="decimal"
      prefix={CURRENCY_SYMBOLS[currency]}
      parse={parseMoney}
      format={plainMoney}
      {...props}
    />
  );
}
