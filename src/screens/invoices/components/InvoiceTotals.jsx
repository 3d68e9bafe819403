import { totalRows } from '@footround/domain/invoices/statement';
import { Column } from '../../../components/common/index.js';
import MoneyLine from '../../../components/invoices/MoneyLine.jsx';
import { useMoney } from '../../../hooks/useMoney.js';

/** Subtotal to Total: the same rows as on the PDF and the payer's page. */
export default function InvoiceTotals({ invoice }) {
  const { currency } = useMoney();
  return (
    <Column gap="xs">
      {totalRows(invoice, currency).map(({ key, label, amount }) => (
        <MoneyLine
          key={key}
          label={label}
          amount={amount}
          {...(key === 'total'
            ? { variant: 'heading' }
            : { color: 'secondary' })}
        />
      ))}
    </Column>
  );
}
