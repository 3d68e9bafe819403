import { balanceOf, sumOf } from '@footround/domain/invoices/balance';
import { newDraft, priced } from '@footround/domain/invoices/drafting';
import { heldByHand } from '@footround/domain/invoices/heldMoney';
import { defineQuery } from '../defineQuery.js';
import { invoiceMessages } from '../messages/threads.js';
import {
  getVisitInvoice,
  mustGet,
  openConflictsOf,
  paymentsOf,
  replacementOf,
  twinOf,
  withUnsentPayments,
} from './lookups.js';

const BILLING = ['invoice', 'payment', 'patient', 'appointment'];

async function renumberingOf(db, invoiceId) {
  const [conflict] = await db.records(
    "SELECT data FROM conflicts WHERE recordId = ? AND kind = 'renumbered'",
    [invoiceId],
  );
  return conflict
    ? { ...conflict, oldNumber: JSON.parse(conflict.lost).number }
    : null;
}

/** An invoice with all that its screen shows, or null. */
export const invoiceDetails = defineQuery(
  [...BILLING, 'conflict', 'message', 'outbox'],
  async (db, invoiceId) => {
    const invoice = await db.get('invoice', invoiceId);
    if (!invoice) {
      return null;
    }
    const isVoid = invoice.status === 'void';
    const [refusal] = await db.rows(
      'SELECT reason FROM linkRefusals WHERE invoiceId = ?',
      [invoiceId],
    );
    return {
      invoice,
      patient: await db.get('patient', invoice.patientId),
      payments: await paymentsOf(db, invoiceId),
      messages: await invoiceMessages(db, invoiceId),
      linkRefusal: refusal?.reason ?? null,
      renumbering: await renumberingOf(db, invoiceId),
      corrects: await db.get('invoice', invoice.correctsId),
      replacement: isVoid ? await replacementOf(db, invoice) : null,
      twin: await twinOf(db, invoice),
      conflicts: await openConflictsOf(db, [invoiceId]),
      paymentWaiting: (await withUnsentPayments(db, [invoiceId])).size > 0,
    };
  },
);

async function findOrStart(db, practice, target) {
  const { invoiceId, appointmentId, patientId } = target;
  if (invoiceId) {
    return mustGet(db, 'invoice', invoiceId);
  }
  return appointmentId
    ? getVisitInvoice(db, await mustGet(db, 'appointment', appointmentId))
    : newDraft({ practice, patient: await mustGet(db, 'patient', patientId) });
}

/**
 * The `invoice` to work on for an `invoiceId`, `appointmentId` or `patientId`:
 * a stored one, or a draft with no id yet. `movingMinor` is what a corrected
 * copy will take over at issue, and `dueMinor` what is left to pay after that.
 */
export const workingInvoice = defineQuery(
  [...BILLING, 'note', 'treatment', 'practitioner'],
  async (db, target) => {
    const practice = await db.practice();
    const found = await findOrStart(db, practice, target);
    const isDraft = found.status === 'draft';
    const invoice = isDraft ? priced(found, practice) : found;
    const movingMinor =
      isDraft && invoice.correctsId
        ? sumOf(heldByHand(await paymentsOf(db, invoice.correctsId)))
        : 0;
    return {
      invoice,
      patient: await mustGet(db, 'patient', invoice.patientId),
      movingMinor,
      dueMinor: balanceOf(invoice) - movingMinor,
    };
  },
);
