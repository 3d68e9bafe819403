import { composeMessage } from '@footround/domain/messages/compose';
import { TEMPLATE_KINDS } from '@footround/domain/messages/templates';
import { RuleError } from '@footround/domain/RuleError';
import { defineQuery } from '../defineQuery.js';
import { withUnsentPayments } from '../invoices/lookups.js';

const ABOUT_TYPES = ['appointment', 'invoice', 'recommendation'];

async function namedRecords(db, type, abouts) {
  const ids = abouts.flatMap(about => about[`${type}Id`] ?? []);
  const found = await db.byId(type, ids);
  if (ids.some(id => !found[id])) {
    throw new RuleError('missing', `This ${type} is no longer on this phone.`);
  }
  return found;
}

/**
 * The text, recipient and channel for each of a list of
 * `{ patientId, template, appointmentId | invoiceId | recommendationId }`;
 * see composeMessage. Any of them can go straight to sendMessage.
 */
export const readyMessages = defineQuery(
  ['practitioner', 'messageTemplate', 'patient', 'outbox', ...ABOUT_TYPES],
  async (db, abouts) => {
    const records = {};
    for (const type of ['patient', ...ABOUT_TYPES]) {
      records[type] = await namedRecords(db, type, abouts);
    }
    const practice = await db.practice();
    const templates = await db.byId('messageTemplate', TEMPLATE_KINDS);
    const unsynced = await withUnsentPayments(db, Object.keys(records.invoice));
    return abouts.map(about =>
      composeMessage(about, {
        practice,
        templates,
        now: db.now(),
        patient: records.patient[about.patientId],
        appointment: records.appointment[about.appointmentId],
        invoice: records.invoice[about.invoiceId],
        recommendation: records.recommendation[about.recommendationId],
        paymentWaiting: unsynced.has(about.invoiceId),
      }),
    );
  },
);

export const readyMessage = defineQuery(
  readyMessages.types,
  async (db, about) => (await readyMessages(db, [about]))[0],
);
