import { randomInt, randomUUID } from 'node:crypto';
import { describeProblem } from '@footround/domain/fields';
import * as requests from '../../server/src/auth/requests.js';
import { HttpError } from '../../server/src/http/HttpError.js';

const TRIES = 5;

function read(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) {
    throw new HttpError(400, 'invalid', describeProblem(error));
  }
  return data;
}

/** The codes and sessions of the in-memory backend. Refusals are thrown. */
export function memorySignIns(accountFor) {
  const codes = new Map();
  const tokens = new Map();
  const refreshTokens = new Map();
  let sessions = [];

  function issue(grant) {
    const issued = { token: randomUUID(), refreshToken: randomUUID() };
    tokens.set(`Bearer ${issued.token}`, grant);
    refreshTokens.set(issued.refreshToken, grant);
    return issued;
  }

  function accept(grant) {
    if (!sessions.includes(grant?.session)) {
      throw new HttpError(401, 'signed_out', 'Sign in again.');
    }
    const { session, generation } = grant;
    session.generation = Math.max(session.generation, generation);
    return session;
  }

  return {
    sendCode(body) {
      const code = String(randomInt(1e8)).padStart(8, '0');
      codes.set(read(requests.codeRequest, body).email, { code, tries: 0 });
    },
    start(body) {
      const { email, code } = read(requests.sessionRequest, body);
      const sent = codes.get(email);
      if (!sent || ++sent.tries > TRIES || sent.code !== code) {
        throw new HttpError(
          401,
          'bad_code',
          'That code is wrong or has expired.',
        );
      }
      codes.delete(email);
      const practice = accountFor(email);
      const { practitionerId } = practice;
      const session = { id: randomUUID(), practice, generation: 0 };
      sessions.push(session);
      return {
        ...issue({ session, generation: 0 }),
        practitionerId,
        needsSetup: !practice.data('practitioner', practitionerId),
      };
    },
    refresh(body) {
      const { refreshToken } = read(requests.refreshRequest, body);
      const grant = refreshTokens.get(refreshToken);
      const retired = grant?.generation < grant?.session.generation;
      const session = accept(retired ? null : grant);
      return issue({ session, generation: grant.generation + 1 });
    },
    authenticate: header => accept(tokens.get(header)),
    end(isEnded) {
      sessions = sessions.filter(session => !isEnded(session));
    },
    codeFor: email => codes.get(email)?.code,
    expireTokens: () => tokens.clear(),
  };
}
