import { useNavigation } from '@react-navigation/native';
import { Text } from '../../../components/common/index.js';
import {
  describeDue,
  statusOf,
} from '../../../components/invoices/invoiceStatus.js';
import MoneyLine from '../../../components/invoices/MoneyLine.jsx';
import { routeTo } from '../../../components/invoices/routeTo.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useToday } from '../../../hooks/useNow.js';
import InvoiceFigures from '../components/InvoiceFigures.jsx';
import TenderChips from '../payments/TenderChips.jsx';
import StepCard from './StepCard.jsx';

function balanceLabel(invoice, dueMinor, today) {
  if (dueMinor < 0) {
    return 'Owed back';
  }
  return invoice.dueAt ? describeDue(invoice, today) : 'Still to pay';
}

export default function PaymentCard({ invoice, dueMinor, step }) {
  const navigation = useNavigation();
  const money = useMoney();
  const today = useToday();
  const isDraft = invoice.status === 'draft';
  const hasLines = invoice.lines.length > 0;
  const taking = step.open && dueMinor > 0;

  return (
    <StepCard
      title={isDraft ? 'Invoice' : invoice.number}
      icon="receipt-text-outline"
      status={
        isDraft
          ? step.skipped && { label: 'Skipped' }
          : statusOf(invoice, today)
      }
      links={[
        isDraft &&
          step.open &&
          hasLines && { label: 'Edit invoice', onPress: step.edit },
        !isDraft && {
          label: 'Open invoice',
          onPress: () => navigation.navigate(...routeTo(invoice)),
        },
        taking && { label: 'Other amount', onPress: step.payOtherAmount },
        !step.open &&
          (isDraft ? step.skipped : dueMinor > 0) && {
            label: isDraft ? 'Invoice now' : 'Take payment',
            onPress: step.reopen,
          },
      ]}
    >
      {hasLines ? (
        <InvoiceFigures invoice={invoice} />
      ) : (
        <Text color="secondary">
          The note lists no treatments, so there are no lines yet.
        </Text>
      )}
      {dueMinor !== 0 && (!isDraft || dueMinor !== invoice.totalMinor) && (
        <MoneyLine
          label={balanceLabel(invoice, dueMinor, today)}
          amount={money.format(Math.abs(dueMinor))}
          variant="label"
          color="warning"
        />
      )}
      {taking && <TenderChips value={step.tender} onChange={step.setTender} />}
    </StepCard>
  );
}
