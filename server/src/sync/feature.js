import { LIMITS } from '@footround/domain/limits';
import { z } from 'zod';
import { compressed } from '../http/compressed.js';
import { jsonBody, readInput } from '../http/input.js';
import { startNewEpochs } from './afterRestore.js';
import { pull } from './pull.js';
import { push } from './push.js';

// Each write is checked by the merge, so that a bad one is rejected alone.
const batch = z.object({
  writes: z.custom(Array.isArray, 'Give a list'),
  since: z.string().nullish(),
});

export const sync = {
  routes({ router, signedIn }, services) {
    router.get('/sync', signedIn, compressed, async (req, res) => {
      const page = await pull(services, req.session, req.query.since);
      res.type('json').send(page);
    });

    router.post(
      '/sync',
      signedIn,
      jsonBody(LIMITS.bodyBytes),
      async (req, res) => {
        const body = readInput(batch, req.body);
        res.json(await push(services, req.session, body));
      },
    );
  },
  afterRestore: startNewEpochs,
};
