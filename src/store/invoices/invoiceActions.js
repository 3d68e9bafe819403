import { localDay, toInstant } from '@footround/domain/days';
import { balanceOf } from '@footround/domain/invoices/balance';
import { correctionOf, priced } from '@footround/domain/invoices/drafting';
import { stands } from '@footround/domain/invoices/twins';
import { RuleError } from '@footround/domain/RuleError';
import { resolveMendedDoubles } from './doubles.js';
import { mustGet, replacementOf, twinOf } from './lookups.js';
import { moveMoney, recordPayment, releaseMoney } from './paymentActions.js';

async function assertStillDraft(tx, draft) {
  const stored = await tx.get('invoice', draft.id);
  if (stored && stored.status !== 'draft') {
    throw new RuleError(
      'final',
      `This has already been issued, as ${stored.number}.`,
    );
  }
  const visit = await tx.get('appointment', draft.appointmentId);
  // Without the visit, a second invoice for it could not be detected.
  if (draft.appointmentId && !visit) {
    throw new RuleError(
      'missing',
      'This invoice’s visit has not reached this phone yet. Try again after it has synced.',
    );
  }
  if (!visit?.invoiceId) {
    return;
  }
  // Two phones can each have drafted one, and then either may go ahead.
  const standing = await tx.get('invoice', visit.invoiceId);
  if (!stored || standing?.status !== 'draft') {
    throw new RuleError(
      'already_invoiced',
      'This visit already has an invoice. Open it from the visit.',
    );
  }
}

async function saveFromDraft(tx, draft, fields) {
  await assertStillDraft(tx, draft);
  const practice = await tx.practice();
  return tx.save('invoice', { ...priced(draft, practice), ...fields });
}

export const saveDraft = (tx, draft) =>
  saveFromDraft(tx, draft, { status: 'draft' });

export const discardDraft = (tx, invoiceId) => tx.remove('invoice', invoiceId);

/** Numbers and freezes a draft. A corrected copy takes its void one's money. */
export async function issueInvoice(tx, draft) {
  const { id, correctsId } = await saveFromDraft(tx, draft, {
    status: 'issued',
    issuedAt: localDay(tx.now()),
  });
  const corrected = await tx.get('invoice', correctsId);
  if (corrected?.status === 'void') {
    await moveMoney(tx, { fromId: correctsId, toId: id });
  }
  return tx.get('invoice', id);
}

/** Records a payment, issuing the invoice first if it is still a draft. */
export async function takePayment(tx, { invoice, ...payment }) {
  const { id } =
    invoice.status === 'draft' ? await issueInvoice(tx, invoice) : invoice;
  await recordPayment(tx, { ...payment, invoiceId: id });
  return tx.get('invoice', id);
}

/** As takePayment, but only if the amount that was shown settles the invoice. */
export async function payInFull(tx, payment) {
  const invoice = await takePayment(tx, payment);
  if (balanceOf(invoice) !== 0) {
    throw new RuleError(
      'balance_changed',
      'The amount to pay has just changed, so nothing was recorded.',
    );
  }
  return invoice;
}

/** The invoice that replaces a void one, made as a draft if there is none. */
export async function makeCorrectedCopy(tx, invoiceId) {
  const invoice = await mustGet(tx, 'invoice', invoiceId);
  if (invoice.status !== 'void') {
    throw new RuleError('invalid', 'Void the invoice before correcting it.');
  }
  const copy =
    (await replacementOf(tx, invoice)) ??
    correctionOf(invoice, await tx.practice());
  return copy.status === 'draft'
    ? saveDraft(tx, { ...copy, correctsId: copy.correctsId ?? invoiceId })
    : copy;
}

/**
 * `money` says what became of what it holds: 'refund', 'mistake' (never
 * received) or 'moved' to the twin or copy that is returned, once issued.
 */
export async function voidInvoice(tx, { invoiceId, reason, money }) {
  const invoice = await mustGet(tx, 'invoice', invoiceId);
  if (!stands(invoice)) {
    throw new RuleError('final', 'Only an issued invoice can be voided.');
  }
  await tx.save('invoice', {
    id: invoiceId,
    status: 'void',
    voidReason: reason,
    voidedAt: toInstant(tx.now()),
  });
  const twin = await twinOf(tx, invoice);
  await resolveMendedDoubles(tx, [invoiceId, twin?.id]);
  if (money === 'moved') {
    const copy = twin ?? (await makeCorrectedCopy(tx, invoiceId));
    if (copy.status !== 'draft') {
      await moveMoney(tx, { fromId: invoiceId, toId: copy.id });
    }
    return copy;
  }
  if (money) {
    await releaseMoney(tx, { invoiceId, kind: money, reason });
  }
  return null;
}
