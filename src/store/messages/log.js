import { toInstant } from '@footround/domain/days';

// A recommendation counts as shared for as long as a message of it stands.
async function updateSharedAt(tx, { patientId, recommendationId }) {
  if (!(await tx.get('recommendation', recommendationId))) {
    return;
  }
  const [{ sharedAt }] = await tx.rows(
    `SELECT max(sentAt) AS sharedAt FROM messages
     WHERE patientId = ? AND recommendationId = ? AND notSentAt IS NULL`,
    [patientId, recommendationId],
  );
  await tx.save('recommendation', { id: recommendationId, sharedAt });
}

/** Keeps a message safe before another app is given it. */
export const beginHandover = (tx, message) =>
  tx.rows('INSERT INTO handovers VALUES (?, ?)', [
    message.id,
    JSON.stringify(message),
  ]);

export const dropHandover = (tx, { id }) =>
  tx.rows('DELETE FROM handovers WHERE id = ?', [id]);

export async function logHandover(tx, message) {
  await dropHandover(tx, message);
  const entry = await tx.save('message', message);
  await updateSharedAt(tx, entry);
  return entry;
}

/** Logs what was with another app when this one was killed. */
export async function logInterruptedHandovers(tx) {
  const entries = [];
  for (const message of await tx.records('SELECT data FROM handovers')) {
    if (await tx.get('patient', message.patientId)) {
      entries.push(await logHandover(tx, message));
    } else {
      await dropHandover(tx, message);
    }
  }
  return entries;
}

/** Marks an entry not sent, which puts its task back, or takes that back. */
export async function markNotSent(tx, { id, notSent = true }) {
  const notSentAt = notSent ? toInstant(tx.now()) : null;
  await updateSharedAt(tx, await tx.save('message', { id, notSentAt }));
}
