import { TENDERS, tenderOf } from '@footround/domain/invoices/tenders';
import { TENDER_ICONS } from '../components/tenderIcons.js';

const REVERSALS = {
  refund: 'refunded',
  mistake: 'reversed',
  moved: 'moved out',
};

/** A payment's `title`, `icon` and `tone`: "Cash", "Cheque refunded". */
export function describePayment(payment) {
  const tender = tenderOf(payment);
  const { name } = TENDERS[tender];
  if (payment.reversesId) {
    const kind =
      payment.reversalKind ?? (tender === 'card' ? 'refund' : 'mistake');
    const title = `${name} ${REVERSALS[kind]}`;
    return { title, icon: 'undo-variant', tone: 'warning' };
  }
  const title = payment.releasedById ? `${name} moved in` : name;
  return { title, icon: TENDER_ICONS[tender], tone: 'good' };
}
