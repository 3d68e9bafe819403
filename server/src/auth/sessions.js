import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@footround/domain/days';
import { HttpError } from '../http/HttpError.js';
import { newEpoch } from '../sync/cursor.js';
import {
  issueTokens,
  readToken,
  REFRESH_TOKEN,
  SESSION_TOKEN,
} from './tokens.js';

const IDLE_MS = 180 * DAY_MS;

const signedOut = () =>
  new HttpError(401, 'signed_out', 'Your sign-in has ended. Sign in again.', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });

async function findOrCreateAccount({ db, keys, now }, email) {
  await db('accounts')
    .insert({
      // Derived, so that it is the same after restoring a backup that lacks it.
      id: keys.uuid('account', [email]),
      email,
      epoch: newEpoch(),
      createdAt: now(),
    })
    .onConflict()
    .ignore();
  const account = await db('accounts').where({ email }).first('id');
  return account.id;
}

/** Signs in someone who has proved that the (tidied) address is theirs. */
export async function startSession(services, email) {
  const { db, records, now } = services;
  const practitionerId = await findOrCreateAccount(services, email);
  const session = { id: randomUUID(), practitionerId, generation: 0 };
  await db('sessions').insert({ ...session, renewedAt: now() });
  return {
    ...issueTokens(services, session.id, session.generation),
    practitionerId,
    needsSetup: !(await records.read(practitionerId).practice()),
  };
}

/** Retires the generations before this one. False if it is retired itself. */
async function advanceTo({ db, now }, { id, generation }) {
  const changed = await db('sessions')
    .where({ id })
    .where('generation', '<=', generation)
    .update({ generation, renewedAt: now() });
  return changed > 0;
}

export async function refreshSession(services, refreshToken) {
  const claim = readToken(services, REFRESH_TOKEN, refreshToken);
  if (!claim || !(await advanceTo(services, claim))) {
    throw signedOut();
  }
  return issueTokens(services, claim.id, claim.generation + 1);
}

/** A token's session, with its account's `counter` and `epoch`, or a 401. */
export async function authenticate(services, token = '') {
  const claim = readToken(services, SESSION_TOKEN, token);
  const session =
    claim &&
    (await services
      .db('sessions')
      .join('accounts', 'accounts.id', 'practitionerId')
      .where('sessions.id', claim.id)
      .first(
        'sessions.id',
        'generation',
        'practitionerId',
        'counter',
        'epoch',
      ));
  if (!session) {
    throw signedOut();
  }
  if (claim.generation > session.generation) {
    await advanceTo(services, claim);
  }
  return session;
}

export const endSession = ({ db }, { id }) =>
  db('sessions').where({ id }).delete();

export const endOtherSessions = ({ db }, { id, practitionerId }) =>
  db('sessions').where({ practitionerId }).whereNot({ id }).delete();

export const endIdleSessions = ({ db, now }) =>
  db('sessions')
    .where('renewedAt', '<', now() - IDLE_MS)
    .delete();
