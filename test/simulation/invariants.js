// Invariants that must hold once every phone has converged with the server.
import assert from 'node:assert/strict';
import { isCancelledByDeletion } from '@footround/domain/merge/deletionCascade';
import { extractMarkers } from './witness.js';

const sum = payments =>
  payments.reduce((total, { amountMinor }) => total + amountMinor, 0);

const assertDistinct = (values, what) =>
  assert.equal(new Set(values).size, values.length, `${what}: ${values}`);

const reported = (copy, kind, recordId) =>
  copy.conflict
    .filter(each => each.kind === kind && each.recordId === recordId)
    .flatMap(each => extractMarkers(each.lost));

// For each type, what a saved version held that the kept one has lost.
const LOSSES = {
  note(saved, kept, copy) {
    const known = [
      ...extractMarkers(kept?.subjective ?? ''),
      ...reported(copy, 'noteText', saved.id),
      ...(kept?.addenda ?? []).map(addendum => addendum.text),
    ];
    return [
      ...extractMarkers(saved.subjective),
      ...saved.addenda.map(addendum => addendum.text),
      ...(saved.status === 'locked' && kept?.status !== 'locked'
        ? ['lock']
        : []),
    ].filter(marker => !known.includes(marker));
  },
  patient(saved, kept, copy) {
    const known = [
      ...(kept?.alerts ?? []),
      ...reported(copy, 'alerts', saved.id),
    ];
    return kept
      ? saved.alerts.filter(alert => !known.includes(alert))
      : ['all'];
  },
  invoice: (saved, kept) =>
    (saved.status === 'void' && kept?.status !== 'void') ||
    (saved.number && !kept?.number)
      ? [saved.status]
      : [],
  payment: (saved, kept) =>
    kept?.amountMinor === saved.amountMinor ? [] : ['amount'],
  message: (saved, kept) => (kept?.body === saved.body ? [] : ['body']),
};

const wholeRecord = (saved, kept) => (kept ? [] : ['all']);

/** Each save is on the server, or listed as refused on the phone that made it. */
export function assertNothingLost(
  copy,
  { saves, ignoredMarkers, removedKeys },
  refused,
) {
  const expectedSaves = saves.filter(save => !save.isDiscarded);
  for (const { phone, type, data } of expectedSaves) {
    const kept = copy[type].find(record => record.id === data.id);
    if (!LOSSES[type] && removedKeys.has(`${type}/${data.id}`)) {
      continue;
    }
    const isListed = refused[phone].some(
      write => write.type === type && write.id === data.id,
    );
    const lost = (LOSSES[type] ?? wholeRecord)(data, kept, copy).filter(
      marker => !ignoredMarkers.has(marker),
    );
    assert(isListed || !lost.length, `Lost from ${type} ${data.id}: ${lost}`);
  }
}

export function assertNothingDoubled(copy, { saves }) {
  for (const type of ['payment', 'message']) {
    for (const { id } of copy[type]) {
      const wasSaved = saves.some(save => save.data.id === id);
      assert(wasSaved, `Nobody saved ${type} ${id}`);
    }
  }
  assertDistinct(
    copy.note.flatMap(note => note.addenda.map(addendum => addendum.text)),
    'An addendum is doubled',
  );
  assertDistinct(
    copy.invoice.flatMap(invoice => invoice.number ?? []),
    'Two invoices share a number',
  );
}

export function assertMoneyAddsUp(copy) {
  for (const { id, status, paidMinor, totalMinor } of copy.invoice) {
    const paid = sum(copy.payment.filter(each => each.invoiceId === id));
    assert.equal(paidMinor, paid, `The balance of ${id} is not its payments`);
    if (status === 'issued' || status === 'paid') {
      assert.equal(status, paid < totalMinor ? 'issued' : 'paid');
    }
  }
  for (const { id, amountMinor, reversesId } of copy.payment) {
    const reversed = sum(copy.payment.filter(each => each.reversesId === id));
    assert(reversesId || amountMinor + reversed >= 0, `${id} is over-reversed`);
  }
}

export function assertRecordsFit(copy) {
  const find = (type, id) => copy[type].find(record => record.id === id);
  for (const { id } of copy.note.filter(note => note.status === 'locked')) {
    assert.equal(find('appointment', id).status, 'completed');
  }
  for (const { status, patientId } of copy.invoice) {
    const isDeleted = find('patient', patientId).archived;
    assert(!isDeleted || status !== 'issued', 'A deleted patient owes money');
  }
}

export function assertCancellationsFollowDeletions(copy, deletedPatientIds) {
  for (const visit of copy.appointment.filter(isCancelledByDeletion)) {
    assert(
      deletedPatientIds.has(visit.patientId),
      `Visit ${visit.id} is cancelled, but patient ${visit.patientId} was never deleted on the server`,
    );
  }
}

/**
 * After a restore, a phone that never heard of a confirmation may upload that
 * invoice first. It is renumbered and the user is told. No other number changes.
 */
export function assertNumbersStand(copy, witness) {
  for (const { id, number } of witness.confirmedNumbers.values()) {
    const stands = copy.invoice.some(
      each => each.id === id && each.number === number,
    );
    const isTold = copy.conflict.some(
      each => each.recordId === id && each.lost.includes(number),
    );
    assert(
      stands || (witness.unconfirmedAtRestore.has(id) && isTold),
      `Invoice ${id} lost its confirmed number ${number}`,
    );
  }
}

/** A sequence never falls, so a phone's stays ahead if a number it took went unused. */
export function assertCopiesAgree(onPhone, onServer) {
  const [practice] = onPhone.practitioner;
  const [{ nextInvoiceSeq }] = onServer.practitioner;
  assert(practice.nextInvoiceSeq >= nextInvoiceSeq, 'A sequence is behind');
  const practitioner = [{ ...practice, nextInvoiceSeq }];
  assert.deepEqual({ ...onPhone, practitioner }, onServer);
}
