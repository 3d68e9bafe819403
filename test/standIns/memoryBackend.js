import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@footround/domain/limits';
import { AxiosError } from 'axios';
import { memoryAccount } from './memoryAccount.js';

const refusal = (status, code, message) => ({
  status,
  data: { error: { code, message } },
});
const answer = data => ({ status: 200, data });
const serverTime = () => new Date().toISOString();
const SIGNED_OUT = refusal(401, 'signed_out', 'Sign in again.');

/**
 * The server's calls, in memory, behind an axios adapter so that the app's own
 * client stays under test. `delay`, `fail` and `refuse` take a pattern for
 * "METHOD /path", and last until `recover`.
 */
export function memoryBackend({ url = 'https://footround.test' } = {}) {
  const accounts = new Map();
  const codes = new Map();
  const sessions = new Set();
  const requests = [];
  let faults = [];

  const tidy = email => email.trim().toLowerCase();
  function account(email) {
    if (!accounts.has(tidy(email))) {
      accounts.set(tidy(email), memoryAccount(url));
    }
    return accounts.get(tidy(email));
  }

  function renew(session) {
    const tokens = { token: randomUUID(), refreshToken: randomUUID() };
    sessions.add(Object.assign(session, tokens));
    return tokens;
  }

  const openRoutes = {
    'POST /auth/code': ({ email }) => {
      codes.set(tidy(email), String(randomInt(1e8)).padStart(8, '0'));
      return { status: 202, data: {} };
    },
    'POST /auth/session': ({ email, code }) => {
      if (!code || codes.get(tidy(email)) !== code) {
        return refusal(401, 'bad_code', 'That code is wrong or has expired.');
      }
      codes.delete(tidy(email));
      const practice = account(email);
      const { practitionerId } = practice;
      return answer({
        ...renew({ id: randomUUID(), practice }),
        practitionerId,
        needsSetup: !practice.data('practitioner', practitionerId),
      });
    },
    'POST /auth/refresh': ({ refreshToken }) => {
      const session = [...sessions].find(each =>
        [each.refreshToken, each.previous].includes(refreshToken),
      );
      return session
        ? answer(renew(Object.assign(session, { previous: refreshToken })))
        : SIGNED_OUT;
    },
  };

  const routes = {
    'DELETE /auth/session': ({ session }) => {
      sessions.delete(session);
      return { status: 204, data: '' };
    },
    'GET /sync': ({ session, params }) =>
      answer({
        ...session.practice.pull(params?.since),
        serverTime: serverTime(),
      }),
    'POST /sync': async ({ session, body: { writes } }) => {
      if (writes.length > LIMITS.batchWrites) {
        return refusal(413, 'too_many_writes', 'Send fewer writes at once.');
      }
      const context = { device: session.id };
      const results = await session.practice.push(writes, context);
      return answer({ results, serverTime: serverTime() });
    },
    'POST /invoices/:id/payment-link': ({ session: { practice }, id }) => {
      const status = practice.data('invoice', id)?.status;
      if (status !== 'issued' && status !== 'paid') {
        return refusal(status ? 409 : 404, 'no_link', 'It is not issued.');
      }
      practice.amend('invoice', id, { paymentLinkUrl: practice.linkTo(id) });
      return answer({ url: practice.linkTo(id) });
    },
  };

  function route(name, config) {
    const body = JSON.parse(config.data ?? '{}');
    if (openRoutes[name]) {
      return openRoutes[name](body);
    }
    const session = [...sessions].find(
      each => `Bearer ${each.token}` === config.headers.get('Authorization'),
    );
    if (!session) {
      return SIGNED_OUT;
    }
    session.previous = null;
    const [id] = name.match(/[\da-f-]{36}/) ?? [];
    const handler = routes[name.replace(id, ':id')];
    return handler
      ? handler({ session, body, id, params: config.params })
      : refusal(404, 'not_found', 'There is no such call.');
  }

  async function adapter(config) {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    requests.push(name);
    const fault = faults.find(each => each.pattern.test(name)) ?? {};
    if (fault.delayMs) {
      await sleep(fault.delayMs);
    }
    if (fault.unreachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const reply = fault.reply ?? (await route(name, config));
    const response = { ...reply, data: JSON.stringify(reply.data), config };
    if (response.status >= 400) {
      throw new AxiosError('Refused', null, config, null, response);
    }
    return response;
  }

  return {
    url,
    adapter,
    requests,
    account,
    codeFor: email => codes.get(tidy(email)),
    expireTokens: () => sessions.forEach(session => (session.token = null)),
    endSessions: () => sessions.clear(),
    delay: (pattern, delayMs) => faults.push({ pattern, delayMs }),
    fail: (pattern = /./) => faults.push({ pattern, unreachable: true }),
    refuse: (pattern, status = 422, message = 'The server refused that.') =>
      faults.push({ pattern, reply: refusal(status, 'refused', message) }),
    recover: () => {
      faults = [];
    },
  };
}
