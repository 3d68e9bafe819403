import { graceUntil, keptUntil, latest } from '@footround/domain/retention';
import { eachRecord, historyOf, timeZoneOf } from '../records/walk.js';

const DECIDING_TYPES = ['appointment', 'note', 'invoice'];

/** What an account's retention is worked out from: `{ timeZone, periods }`. */
export const retentionRules = async ({ config }, account) => ({
  timeZone: await timeZoneOf(account),
  periods: {
    graceDays: config.retentionGraceDays,
    adultYears: config.retentionAdultYears,
    childAge: config.retentionChildAge,
    invoiceYears: config.retentionInvoiceYears,
  },
});

/** The last day on which a patient is kept. `request` adds `askedAt` to the rules. */
export async function patientKeptUntil(account, patient, request) {
  const history = await historyOf(account, patient.id, DECIDING_TYPES);
  const askedAt = patient.archivedAt ?? request.askedAt;
  return keptUntil(patient, history, { ...request, askedAt });
}

/** What a deletion of the account, asked for already or now, keeps until when. */
export async function deletionPlan(services, practitionerId) {
  const account = services.records.read(practitionerId);
  const practice = await account.practice();
  const request = {
    ...(await retentionRules(services, account)),
    askedAt: practice?.deletionRequestedAt ?? services.now(),
  };
  let lastDay = graceUntil(request);
  for await (const patient of eachRecord(account, 'patient')) {
    const day = await patientKeptUntil(account, patient, request);
    lastDay = latest([lastDay, day]);
  }
  return {
    periods: request.periods,
    graceUntil: graceUntil(request),
    keptUntil: lastDay,
  };
}
