// Reads that both the actions and the queries make.
import { linesFor, newDraft } from '@footround/domain/invoices/drafting';
import { twinAmong } from '@footround/domain/invoices/twins';
import { RuleError } from '@footround/domain/RuleError';
import { treatments } from '../practice/treatments.js';
import { LIST } from '../tables.js';

export async function mustGet(db, type, id) {
  const record = await db.get(type, id);
  if (!record) {
    throw new RuleError('missing', `That ${type} is no longer on this phone.`);
  }
  return record;
}

/** An invoice's payments, in the order that they were entered. */
export const paymentsOf = (db, invoiceId) =>
  db.records(
    `SELECT data FROM payments WHERE invoiceId = ?
     ORDER BY coalesce(json_extract(data, '$.recordedAt'), at), amountMinor DESC`,
    [invoiceId],
  );

/** Returns one invoice line per treatment in the note of `appointmentId`. */
export async function getTreatmentLines(db, appointmentId) {
  const note = await db.get('note', appointmentId);
  const catalogue = await treatments(db, { withArchived: true });
  return linesFor(note?.treatmentsDone ?? [], catalogue);
}

/**
 * Returns the stored invoice of `visit`, or an unsaved draft. A draft with no
 * lines is filled from the note's treatments.
 */
export async function getVisitInvoice(db, visit) {
  const existing = await db.get('invoice', visit.invoiceId);
  if (existing?.lines.length === 0) {
    return { ...existing, lines: await getTreatmentLines(db, visit.id) };
  }
  if (existing) {
    return existing;
  }
  // A new phone gets a visit before the rest of its history.
  if (visit.invoiceId) {
    throw new RuleError(
      'already_invoiced',
      'This visit has an invoice that has not reached this phone yet. Try again after it has synced.',
    );
  }
  return newDraft({
    practice: await db.practice(),
    patient: await mustGet(db, 'patient', visit.patientId),
    appointmentId: visit.id,
    lines: await getTreatmentLines(db, visit.id),
  });
}

/** The draft or issued invoice that now stands in for a void one, or null. */
export async function replacementOf(db, invoice) {
  const [copy] = await db.records(
    `WITH RECURSIVE copies (id) AS (
       SELECT ? UNION
       SELECT invoices.id FROM copies JOIN invoices ON correctsId = copies.id)
     SELECT data FROM copies CROSS JOIN invoices USING (id)
     WHERE status <> 'void' ORDER BY status = 'draft' LIMIT 1`,
    [invoice.id],
  );
  const visit = await db.get('appointment', invoice.appointmentId);
  return copy ?? db.get('invoice', visit?.invoiceId);
}

export async function twinOf(db, invoice) {
  const related = await db.records(
    'SELECT data FROM invoices WHERE appointmentId = ? OR correctsId = ?',
    [invoice.appointmentId, invoice.correctsId],
  );
  return twinAmong(related, invoice);
}

export const openConflictsOf = (db, invoiceIds) =>
  db.records(
    `SELECT data FROM conflicts WHERE resolved = 0 AND recordId IN ${LIST}`,
    [JSON.stringify(invoiceIds)],
  );

/** Those of these invoices whose link still shows an old balance, as a Set. */
export async function withUnsentPayments(db, invoiceIds) {
  const rows = await db.rows(
    `SELECT invoiceId FROM payments WHERE invoiceId IN ${LIST} AND EXISTS
       (SELECT 1 FROM outbox WHERE type = 'payment' AND id = payments.id)`,
    [JSON.stringify(invoiceIds)],
  );
  return new Set(rows.map(row => row.invoiceId));
}
