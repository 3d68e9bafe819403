import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@footround/domain/days';
import { LIMITS } from '@footround/domain/limits';
import { HttpError } from '../http/HttpError.js';

const DIGITS = LIMITS.signInCode;
const LIFE_MS = 10 * MINUTE_MS;
const TRIES = 5;

const hashAddress = (keys, email) => keys.sign('sign-in address', [email]);

const wording = code => `Your Footround sign-in code is ${code}

Type it into the app within ten minutes. It works once.

If you didn't ask for it, ignore this e-mail. Never give the code to anyone.
`;

/** Mails a new code. The last one holds until this one has been sent. */
export async function sendCode({ db, keys, mailer, now }, email) {
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  await mailer.send({
    to: email,
    subject: 'Your Footround sign-in code',
    text: wording(code),
  });
  await db('signInCodes')
    .insert({
      addressHash: hashAddress(keys, email),
      codeHash: keys.sign('sign-in code', [email, code]),
      tries: 0,
      expiresAt: now() + LIFE_MS,
    })
    .onConflict('addressHash')
    .merge();
}

/**
 * Spends a code, or throws. The try is counted before the code is compared, and
 * only the request that deletes it succeeds, so racing requests gain nothing.
 */
export async function redeemCode({ db, keys, now }, email, code) {
  const stored = () =>
    db('signInCodes').where({ addressHash: hashAddress(keys, email) });
  const [live] = await stored()
    .where('tries', '<', TRIES)
    .where('expiresAt', '>', now())
    .increment('tries')
    .returning('codeHash');

  const redeemed =
    live &&
    keys.verify('sign-in code', [email, code], live.codeHash) &&
    (await stored().where({ codeHash: live.codeHash }).delete());
  if (!redeemed) {
    throw new HttpError(
      401,
      'bad_code',
      'That code is wrong or has expired. Check the latest e-mail, or ask for a new code.',
    );
  }
}

export const forgetExpiredCodes = ({ db, now }) =>
  db('signInCodes').where('expiresAt', '<=', now()).delete();
