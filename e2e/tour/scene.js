import { randomUUID } from 'node:crypto';
import {
  aPatient,
  aRecommendation,
  aWrite,
  anInvoice,
} from '../../test/builders.js';
import { createAccount } from '../support/accounts.js';

const LOST = {
  alerts: { alerts: ['allergies'], alertDetails: { allergies: 'Iodine' } },
  consent: { consentMessaging: false },
  noteText: { subjective: 'Sore left heel since Sunday.' },
  renumbered: { number: 'FH-0007' },
  invoiceReplaced: { ...anInvoice(), totalMinor: 5500 },
  invoicedTwice: {},
  paidTwice: {},
  refundFailed: { amountMinor: 2000 },
};

async function save(account, type, data) {
  const [{ status, reason }] = await account.push([aWrite(type, data)]);
  if (status === 'rejected') {
    throw new Error(reason);
  }
  return data;
}

/** The sample practice, and the route `params` of the records worth a look. */
export async function sampleScene(stack) {
  const account = await createAccount(stack, 'month');
  const [patients, visits, notes, invoices] = await Promise.all(
    ['patient', 'appointment', 'note', 'invoice'].map(account.all),
  );
  const patient = name => ({
    patientId: patients.find(each =>
      `${each.firstName} ${each.lastName}`.startsWith(name),
    ).id,
  });
  const visit = isIt => ({ appointmentId: visits.find(isIt).id });
  const visitTo = ({ patientId }, status) =>
    visit(each => each.patientId === patientId && each.status === status);
  const note = isIt => ({ appointmentId: notes.find(isIt).id });
  const invoice = isIt => ({ invoiceId: invoices.find(isIt).id });
  const isInvoiced = ({ id }) => invoices.some(of => of.appointmentId === id);

  const longName = patient('Anastasia-Wilhelmina');
  const everyAlert = patient('Harold Pugh');
  await save(account, 'recommendation', aRecommendation(longName));
  const unpaid = await save(account, 'invoice', anInvoice(longName));

  return {
    account,
    params: {
      longName,
      everyAlert,
      newcomer: patient('Tom Bevan'),
      noMessaging: patient('Zbigniew Wróblewski'),
      booked: visitTo(longName, 'booked'),
      bookedWithAlerts: visitTo(everyAlert, 'booked'),
      firstVisit: visitTo(patient('Tom Bevan'), 'booked'),
      cancelled: visit(each => each.status === 'cancelled'),
      uninvoiced: visit(
        each => each.status === 'completed' && !isInvoiced(each),
      ),
      lockedNote: note(each => each.addenda?.length),
      unpaid: { invoiceId: unpaid.id },
      partPaid: invoice(each => each.status === 'issued' && each.paidMinor),
      overpaid: invoice(each => each.paidMinor > each.totalMinor),
      voided: invoice(each => each.status === 'void'),
      draft: invoice(each => each.status === 'draft'),
    },
  };
}

/** The sample, with one conflict of every kind. */
export async function conflictScene(stack) {
  const { account, params } = await sampleScene(stack);
  for (const [kind, lost] of Object.entries(LOST)) {
    await save(account, 'conflict', {
      id: randomUUID(),
      kind,
      ...params.longName,
      recordId: params.unpaid.invoiceId,
      lost: JSON.stringify(lost),
      at: new Date(stack.server.clock.now()).toISOString(),
    });
  }
  return { account, params };
}

/** The sample, plus a deleted patient and a draft that omits its visit's treatments. */
export async function createEdgeCaseScene(stack) {
  const { account, params } = await sampleScene(stack);
  await save(
    account,
    'patient',
    aPatient({
      firstName: 'Bartholomew-Maximilian',
      lastName: 'Quarrington-Throckmorton',
      archived: true,
    }),
  );
  const { appointmentId } = params.uninvoiced;
  const visits = await account.all('appointment');
  const { patientId } = visits.find(visit => visit.id === appointmentId);
  await save(
    account,
    'invoice',
    anInvoice({ patientId, appointmentId, status: 'draft' }),
  );
  return { account, params };
}

export const sceneOf = practice => async stack => ({
  account: practice && (await createAccount(stack, practice)),
});
