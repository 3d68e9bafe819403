import { daysBetween } from '@footround/domain/days';
import { balanceOf, isOverdue } from '@footround/domain/invoices/balance';
import { countOf } from '../../utils/words.js';

const STATUSES = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'file-edit-outline' },
  issued: { label: 'Issued', tone: 'info', icon: 'receipt-text-outline' },
  overdue: { label: 'Overdue', tone: 'danger', icon: 'clock-alert-outline' },
  paid: { label: 'Paid', tone: 'good', icon: 'check-circle-outline' },
  owedBack: { label: 'Owed back', tone: 'warning', icon: 'cash-refund' },
  void: { label: 'Void', tone: 'neutral', icon: 'cancel' },
};

/** The `label`, `tone` and `icon` of a status or a filter. */
export const lookOf = name => STATUSES[name];

export const statusOf = (invoice, today) =>
  lookOf(isOverdue(invoice, today) ? 'overdue' : invoice.status);

/** The figure that matters most: what is owed either way, or else the total. */
export const headlineMinor = invoice =>
  Math.abs(balanceOf(invoice)) || invoice.totalMinor;

/** "Due today", "Due in 14 days" or "3 days overdue". */
export function describeDue({ dueAt }, today) {
  const late = daysBetween(dueAt, today);
  if (late > 0) {
    return `${countOf(late, 'day')} overdue`;
  }
  return late === 0 ? 'Due today' : `Due in ${countOf(-late, 'day')}`;
}
