import { otherPayerOf } from '@footround/domain/invoices/drafting';
import { View } from 'react-native';
import { Column, Divider, Text } from '../../../components/common/index.js';
import MoneyLine from '../../../components/invoices/MoneyLine.jsx';
import { useMoney } from '../../../hooks/useMoney.js';
import InvoiceTotals from './InvoiceTotals.jsx';

/** An invoice's lines over its totals. */
export default function InvoiceFigures({ invoice }) {
  const money = useMoney();
  const payer = otherPayerOf(invoice);
  return (
    <Column gap="sm">
      {invoice.lines.map(({ description, qty, unitMinor }, index) => (
        <View key={index}>
          <MoneyLine
            label={description}
            amount={money.format(qty * unitMinor)}
          />
          {qty > 1 && (
            <Text variant="small" color="secondary">
              {qty} × {money.format(unitMinor)}
            </Text>
          )}
        </View>
      ))}
      <Divider />
      <InvoiceTotals invoice={invoice} />
      {payer && (
        <Text variant="small" color="secondary">
          Addressed to {payer.name}
        </Text>
      )}
    </Column>
  );
}
