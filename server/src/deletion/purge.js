import { setImmediate as breathe } from 'node:timers/promises';
import { dayIn } from '@footround/domain/days';
import { graceUntil } from '@footround/domain/retention';
import { eachRecord, historyOf } from '../records/walk.js';
import { patientKeptUntil, retentionRules } from './retentionCheck.js';

const idsOf = records => records.map(record => record.id);

/** The account's retention rules, its `today`, and any `askedAt` to delete it. */
async function standingOf(services, account) {
  const rules = await retentionRules(services, account);
  return {
    ...rules,
    today: dayIn(rules.timeZone, services.now()),
    askedAt: (await account.practice())?.deletionRequestedAt,
  };
}

const isDue = async (account, patient, standing) =>
  Boolean(patient && (patient.archivedAt ?? standing.askedAt)) &&
  standing.today > (await patientKeptUntil(account, patient, standing));

async function erasePatient(account, patientId) {
  const { db, practitionerId } = account;
  const invoices = account.table('invoice').where({ patientId }).select('id');
  await db('cardAttempts')
    .where({ practitionerId })
    .whereIn('invoiceId', invoices)
    .delete();
  const history = await historyOf(account, patientId);
  for (const [type, records] of Object.entries(history)) {
    await account.purge(type, idsOf(records));
  }
  await account.purge('patient', [patientId]);
}

/** Erases an account that has no patient left. Resolves to whether it did. */
export async function eraseIfEmpty(account) {
  if (await account.table('patient').whereNotNull('data').first('id')) {
    return false;
  }
  // Every other table's rows go with this one.
  await account.db('accounts').where({ id: account.practitionerId }).delete();
  return true;
}

async function purgeAccount(services, practitionerId, signal) {
  const { records, logger } = services;
  const reader = records.read(practitionerId);
  const seen = await standingOf(services, reader);
  // Checked again under the account's lock, since a phone may just have restored
  // the patient, sent a note or withdrawn the request.
  const locked = work =>
    records.write(practitionerId, async account =>
      work(account, await standingOf(services, account)),
    );

  const leaving = query => seen.askedAt || query.whereNotNull('archivedAt');
  for await (const patient of eachRecord(reader, 'patient', leaving)) {
    await breathe();
    if (signal.aborted) {
      return;
    }
    if (await isDue(reader, patient, seen)) {
      await locked(async (account, standing) => {
        const current = await account.get('patient', patient.id);
        if (await isDue(account, current, standing)) {
          await erasePatient(account, patient.id);
        }
      });
    }
  }

  const erased =
    seen.askedAt &&
    (await locked(
      (account, standing) =>
        standing.askedAt &&
        standing.today > graceUntil(standing) &&
        eraseIfEmpty(account),
    ));
  if (erased) {
    logger.info({ account: practitionerId }, 'account erased');
  }
}

/** Erases the deleted patients and accounts that retention no longer holds. */
export async function purgeExpired(services, signal) {
  const { db, logger } = services;
  const having = (table, column) =>
    db(table).whereNotNull(column).select('practitionerId');
  const accounts = await having('patients', 'archivedAt').union(
    having('practitioners', 'deletionRequestedAt'),
  );
  for (const { practitionerId } of accounts) {
    if (!signal.aborted) {
      // One account's failure must not keep the others' records for ever.
      await purgeAccount(services, practitionerId, signal).catch(err =>
        logger.error({ err, account: practitionerId }, 'purge failed'),
      );
    }
  }
}
