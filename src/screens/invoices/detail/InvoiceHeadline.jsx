import { balanceOf } from '@footround/domain/invoices/balance';
import { Chip } from '../../../components/common/index.js';
import {
  describeDue,
  headlineMinor,
  statusOf,
} from '../../../components/invoices/invoiceStatus.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useToday } from '../../../hooks/useNow.js';
import AmountCard from '../components/AmountCard.jsx';

function wording(invoice, today, money) {
  const { status, paidMinor, totalMinor } = invoice;
  const progress = `${money.format(paidMinor)} paid of ${money.format(totalMinor)}`;
  if (balanceOf(invoice) < 0) {
    return { label: 'Owed back', facts: [status === 'paid' && progress] };
  }
  if (status === 'issued') {
    const facts = [describeDue(invoice, today), paidMinor && progress];
    return { label: 'Outstanding', facts };
  }
  return status === 'paid'
    ? { label: 'Paid in full' }
    : { label: 'No longer due' };
}

export default function InvoiceHeadline({ invoice }) {
  const today = useToday();
  return (
    <AmountCard
      amountMinor={headlineMinor(invoice)}
      aside={<Chip {...statusOf(invoice, today)} />}
      {...wording(invoice, today, useMoney())}
    />
  );
}
