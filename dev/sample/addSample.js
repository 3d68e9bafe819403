import {
  bodyOf,
  httpClient,
  signedInClient,
} from '../../test/server/httpClient.js';
import { SAMPLE_LOGIN as email } from './practice.js';
import { pushWrites } from './pushWrites.js';
import { samplePractice } from './samplePractice.js';

/** Signs in to the sample's account as a phone would, by its mailed code. */
export async function signInToSample(server, mail) {
  const http = httpClient(server.url);
  bodyOf(await http.post('/auth/code', { email }));
  const code = mail.codeFor(email);
  const session = bodyOf(await http.post('/auth/session', { email, code }));
  return signedInClient(http, session);
}

/** Fills a signed-in account with the sample practice. */
export const addSample = (account, options) =>
  pushWrites(
    account,
    samplePractice({ practitionerId: account.practitionerId, ...options }),
  );
