import { balanceOf, isUnpaid } from '@footround/domain/invoices/balance';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { useMoney } from '../../hooks/useMoney.js';
import { space } from '../../styles/theme.js';
import { formatDate } from '../../utils/dates.js';
import { countOf, dotted } from '../../utils/words.js';
import { Card, Chip, Column, IconBox, Row, Text } from '../common/index.js';
import {
  describeDue,
  headlineMinor,
  lookOf,
  statusOf,
} from './invoiceStatus.js';
import MoneyLine from './MoneyLine.jsx';
import { routeTo } from './routeTo.js';

function describeWhen(invoice, today) {
  if (invoice.status === 'draft') {
    return countOf(invoice.lines.length, 'line');
  }
  return isUnpaid(invoice)
    ? describeDue(invoice, today)
    : formatDate(invoice.issuedAt);
}

/** An invoice in a list, under its patient's name unless it is `byNumber`. */
function InvoiceRow({ invoice, today, byNumber }) {
  const navigation = useNavigation();
  const cramped = useCramped();
  const money = useMoney();
  const { label, tone, icon } =
    balanceOf(invoice) < 0 ? lookOf('owedBack') : statusOf(invoice, today);
  const title = byNumber
    ? (invoice.number ?? 'Not issued')
    : invoice.patientName;
  const amount = money.format(headlineMinor(invoice));
  const detail = dotted(
    !byNumber && invoice.number,
    describeWhen(invoice, today),
  );
  const partPaid =
    isUnpaid(invoice) &&
    invoice.paidMinor > 0 &&
    `${money.brief(invoice.paidMinor)} of ${money.brief(invoice.totalMinor)} paid`;

  return (
    <Card
      aria-label={[title, amount, label, dotted(detail, partPaid)].join(', ')}
      onPress={() => navigation.navigate(...routeTo(invoice))}
      style={styles.card}
    >
      <Row align="flex-start">
        {!cramped && <IconBox icon={icon} tone={tone} />}
        <Column gap="xs" fill>
          <MoneyLine label={title} amount={amount} variant="strong" />
          <MoneyLine label={detail} variant="small" color="secondary">
            <Chip label={label} tone={tone} />
          </MoneyLine>
          {partPaid && (
            <Text variant="caption" color="good">
              {partPaid}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export default memo(InvoiceRow);

const styles = StyleSheet.create({ card: { padding: space.md } });
