// A link holds what was asked for and a signature, so none is stored. It names
// the sign-in that asked, and so ends when that does.
import { MINUTE_MS } from '@footround/domain/days';
import { HttpError } from '../http/HttpError.js';

const LIFE_MS = 5 * MINUTE_MS;
const PURPOSE = 'download link';

export function createDownloadLink({ config, keys, now }, session, request) {
  const claim = [session.id, now() + LIFE_MS, request];
  const text = Buffer.from(JSON.stringify(claim)).toString('base64url');
  return `${config.publicUrl}/downloads/${text}.${keys.sign(PURPOSE, [text])}`;
}

/** A live link's `{ practitionerId, request }`, or a 404. */
export async function openDownloadLink({ db, keys, now }, token) {
  const [text, ...signature] = token.split('.');
  const [id, expiresAt, request] = keys.verify(
    PURPOSE,
    [text],
    signature.join('.'),
  )
    ? JSON.parse(Buffer.from(text, 'base64url'))
    : [];
  const session =
    expiresAt > now() &&
    (await db('sessions').where({ id }).first('practitionerId'));
  if (!session) {
    throw new HttpError(
      404,
      'link_expired',
      'This download link has expired. Go back to Footround and export again.',
    );
  }
  return { practitionerId: session.practitionerId, request };
}
