import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@footround/domain/limits';
import { RuleError } from '@footround/domain/RuleError';
import { AxiosError } from 'axios';
import { HttpError } from '../../server/src/http/HttpError.js';
import { memoryAccount } from './memoryAccount.js';
import { memoryCards } from './memoryCards.js';
import { memoryData } from './memoryData.js';
import { memorySignIns } from './memorySignIns.js';

const refusal = (status, code, message) => ({
  status,
  data: { error: { code, message } },
});
const answer = data => ({ status: 200, data });
const serverTime = () => new Date().toISOString();
const NO_CONTENT = { status: 204, data: '' };

function refusalFor(error) {
  if (error instanceof RuleError) {
    return refusal(422, error.code, error.message);
  }
  if (!(error instanceof HttpError)) {
    throw error;
  }
  return refusal(error.status, error.code, error.message);
}

/**
 * The server's calls, in memory, behind an axios adapter so that the app's own
 * client stays under test. `delay`, `fail` and `refuse` take a pattern for
 * "METHOD /path", and last until `recover`.
 */
export function memoryBackend({ url = 'https://footround.test' } = {}) {
  const accounts = new Map();
  const signIns = memorySignIns(account);
  const requests = [];
  const cards = memoryCards({ url, answer, refusal });
  let faults = [];

  const tidy = email => email.trim().toLowerCase();
  function account(email) {
    if (!accounts.has(tidy(email))) {
      accounts.set(tidy(email), memoryAccount(url));
    }
    return accounts.get(tidy(email));
  }

  const openRoutes = {
    'GET /health': () => answer({ status: 'ok' }),
    'POST /auth/code': body => {
      signIns.sendCode(body);
      return { status: 202, data: {} };
    },
    'POST /auth/session': body => answer(signIns.start(body)),
    'POST /auth/refresh': body => answer(signIns.refresh(body)),
  };

  const routes = {
    ...cards.routes,
    ...memoryData({ url, answer, signIns }),
    'DELETE /auth/session': ({ session }) => {
      signIns.end(each => each === session);
      return NO_CONTENT;
    },
    'DELETE /auth/other-sessions': ({ session }) => {
      signIns.end(
        each => each.practice === session.practice && each !== session,
      );
      return NO_CONTENT;
    },
    'GET /sync': ({ session, params }) =>
      answer({
        ...session.practice.pull(params?.since),
        serverTime: serverTime(),
      }),
    'POST /sync': async ({ session, body: { writes, since } }) => {
      if (!Array.isArray(writes)) {
        return refusal(400, 'invalid', 'writes: Give a list');
      }
      if (since) {
        session.practice.readCursor(since);
      }
      if (writes.length > LIMITS.batchWrites) {
        return refusal(413, 'too_many_writes', 'Send fewer writes at once.');
      }
      const context = { device: session.id };
      const results = await session.practice.push(writes, context);
      const firstCursor = session.practice.firstCursor();
      return answer({ results, firstCursor, serverTime: serverTime() });
    },
    'POST /invoices/:id/payment-link': ({ session: { practice }, id }) => {
      const status = practice.data('invoice', id)?.status;
      if (!status) {
        return refusal(404, 'not_found', 'There is no such invoice.');
      }
      if (status !== 'issued' && status !== 'paid') {
        return refusal(409, 'no_link', 'It is not issued.');
      }
      practice.amend('invoice', id, { paymentLinkUrl: practice.linkTo(id) });
      return answer({ url: practice.linkTo(id) });
    },
  };

  async function route(name, config) {
    const isFile = config.headers.get('Content-Type') === 'text/csv';
    const body = isFile ? config.data : JSON.parse(config.data ?? '{}');
    if (openRoutes[name]) {
      return openRoutes[name](body);
    }
    const session = signIns.authenticate(config.headers.get('Authorization'));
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
    const reply = fault.reply ?? (await route(name, config).catch(refusalFor));
    const response = { ...reply, data: JSON.stringify(reply.data), config };
    if (config.validateStatus?.(response.status) === false) {
      throw new AxiosError('Refused', null, config, null, response);
    }
    return response;
  }

  return {
    url,
    adapter,
    requests,
    account,
    cards,
    codeFor: email => signIns.codeFor(tidy(email)),
    expireTokens: signIns.expireTokens,
    endSessions: () => signIns.end(() => true),
    delay: (pattern, delayMs) => faults.push({ pattern, delayMs }),
    fail: (pattern = /./) => faults.push({ pattern, unreachable: true }),
    refuse: (pattern, status = 422, message = 'The server refused that.') =>
      faults.push({ pattern, reply: refusal(status, 'refused', message) }),
    recover: () => {
      faults = [];
    },
  };
}
