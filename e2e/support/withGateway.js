import { startCardGateway } from '../../test/cardGateway/startCardGateway.js';
import { test as base } from './fixtures.js';

/** The usual fixtures, on a server that takes cards through a stand-in `gateway`. */
export const test = base.extend({
  gateway: [
    // Playwright needs the pattern, to see that this uses no other fixture.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const gateway = await startCardGateway();
      await provide(gateway);
      await gateway.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: [
    ({ gateway }, provide) => provide({ CARD_GATEWAY_URL: gateway.url }),
    { scope: 'worker' },
  ],
});
