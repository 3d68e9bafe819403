import { MINUTE_MS } from '@footround/domain/days';
import { jsonBody, readInput } from '../http/input.js';
import { clientOf, localLimit, perClient } from '../rateLimits/limiters.js';
import { createCodeLimits } from './codeLimits.js';
import { forgetExpiredCodes, redeemCode, sendCode } from './codes.js';
import { codeRequest, refreshRequest, sessionRequest } from './requests.js';
import {
  endIdleSessions,
  endOtherSessions,
  endSession,
  refreshSession,
  startSession,
} from './sessions.js';

const CALLS_PER_CLIENT = { count: 3000, perMs: MINUTE_MS };

function routes({ router, signedIn }, services) {
  const open = [perClient(localLimit(CALLS_PER_CLIENT)), jsonBody()];
  const withinLimits = createCodeLimits(services);

  router.post('/auth/code', open, async (req, res) => {
    const { email } = readInput(codeRequest, req.body);
    await withinLimits({ client: clientOf(req), email }, () =>
      sendCode(services, email),
    );
    res.status(202).json({});
  });

  router.post('/auth/session', open, async (req, res) => {
    const { email, code } = readInput(sessionRequest, req.body);
    await redeemCode(services, email, code);
    res.json(await startSession(services, email));
  });

  router.post('/auth/refresh', open, async (req, res) => {
    const { refreshToken } = readInput(refreshRequest, req.body);
    res.json(await refreshSession(services, refreshToken));
  });

  router.delete('/auth/session', signedIn, async (req, res) => {
    await endSession(services, req.session);
    res.status(204).end();
  });

  router.delete('/auth/other-sessions', signedIn, async (req, res) => {
    await endOtherSessions(services, req.session);
    res.status(204).end();
  });
}

export const auth = {
  routes,
  jobs: [
    {
      name: 'forget old sign-ins',
      everyMs: 60 * MINUTE_MS,
      async run(services) {
        await forgetExpiredCodes(services);
        await endIdleSessions(services);
      },
    },
  ],
  // The backup may hold sign-ins that have been ended since, and spent codes.
  async afterRestore({ db }) {
    await db('sessions').delete();
    await db('signInCodes').delete();
  },
};
