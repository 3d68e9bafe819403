import { fullName } from '@footround/domain/records/patient';
import { defineQuery } from '../defineQuery.js';
import { matchingPatientIds } from '../patients/search.js';

const TYPES = ['message', 'patient'];

const latestOf = patientId =>
  `(SELECT rowid FROM messages WHERE patientId = ${patientId}
    ORDER BY sentAt DESC LIMIT 1)`;

// Walks back from the newest message only until it has met enough patients.
async function recentThreads(db, limit) {
  const latest = await db.records(
    `SELECT data FROM messages AS message
     WHERE rowid = ${latestOf('message.patientId')} AND EXISTS
       (SELECT 1 FROM patients WHERE id = message.patientId AND archived = 0)
     ORDER BY sentAt DESC LIMIT ?`,
    [limit],
  );
  return { ids: latest.map(message => message.patientId), latest };
}

async function matchingThreads(db, limit, text) {
  const ids = await matchingPatientIds(db, text, limit);
  const latest = await db.records(
    `SELECT data FROM messages WHERE rowid IN
       (SELECT ${latestOf('wanted.value')} FROM json_each(?) AS wanted)`,
    [JSON.stringify(ids)],
  );
  return { ids, latest };
}

/**
 * `threads` as `{ patientId, name, latest }`, newest first. With search `text`,
 * every patient who matches, so that a first message can be started too.
 */
export const threads = defineQuery(TYPES, async (db, { text = '', limit }) => {
  const find = text.trim() ? matchingThreads : recentThreads;
  const { ids, latest } = await find(db, limit + 1, text);
  const patients = await db.byId('patient', ids);
  const latestBy = new Map(latest.map(message => [message.patientId, message]));
  return {
    searched: find === matchingThreads,
    more: ids.length > limit,
    threads: ids.slice(0, limit).map(patientId => ({
      patientId,
      name: fullName(patients[patientId]),
      latest: latestBy.get(patientId) ?? null,
    })),
  };
});

/** A `patient`, their latest `messages`, newest first, and whether there are `more`. */
export const thread = defineQuery(TYPES, async (db, { patientId, limit }) => {
  const messages = await db.records(
    'SELECT data FROM messages WHERE patientId = ? ORDER BY sentAt DESC LIMIT ?',
    [patientId, limit + 1],
  );
  return {
    patient: await db.get('patient', patientId),
    messages: messages.slice(0, limit),
    more: messages.length > limit,
  };
});

/** What has gone out about an invoice, newest first. */
export const invoiceMessages = defineQuery(['message'], (db, invoiceId) =>
  db.records(
    `SELECT data FROM messages WHERE invoiceId = ? AND notSentAt IS NULL
     ORDER BY sentAt DESC`,
    [invoiceId],
  ),
);
