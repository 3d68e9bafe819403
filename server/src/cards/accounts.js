// Each practitioner's keys to the gateway, which are stored encrypted.
import { hyperswitch } from './hyperswitch.js';
import { seal, unseal } from './sealing.js';

const PURPOSE = 'card gateway keys';

const accountRow = (db, practitionerId) =>
  db('cardAccounts').where({ practitionerId });

/** `{ apiKey, webhookKey, profileId, problem }`, or null where cards are off. */
export async function readAccount({ config, db, keys }, practitionerId) {
  const row =
    config.cardGatewayUrl && (await accountRow(db, practitionerId).first());
  const held = row && unseal(keys.key(PURPOSE), practitionerId, row.sealedKeys);
  return held ? { ...held, problem: row.problem } : null;
}

export const storeAccount = ({ db, keys }, practitionerId, account) =>
  db('cardAccounts')
    .insert({
      practitionerId,
      sealedKeys: seal(keys.key(PURPOSE), practitionerId, account),
      problem: null,
    })
    .onConflict('practitionerId')
    .merge();

export const forgetAccount = ({ db }, practitionerId) =>
  accountRow(db, practitionerId).delete();

/** Keeps why the last payer was turned away, or null, for Settings to show. */
export const noteProblem = ({ db }, practitionerId, problem) =>
  accountRow(db, practitionerId).update({ problem });

/** The gateway as this practitioner's merchant, or null where cards are off. */
export async function gatewayOf(services, practitionerId) {
  const account = await readAccount(services, practitionerId);
  return account && hyperswitch(services.config.cardGatewayUrl, account);
}
