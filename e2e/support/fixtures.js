import { test as base, expect } from '@playwright/test';
import { startStack } from '../../dev/startStack.js';
import { openPhone } from './phone.js';

export { expect };

export const test = base.extend({
  serverSettings: [{}, { option: true, scope: 'worker' }],
  // A Tuesday morning, so that no test depends on when it is run.
  now: ['2027-03-09T11:00:00Z', { option: true }],
  phoneOptions: [{}, { option: true }],

  stack: [
    async ({ serverSettings }, provide) => {
      const stack = await startStack({ env: serverSettings });
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** Opens as many phones as a test needs. An uncaught error in one fails it. */
  async openPhone({ browser, stack, now, phoneOptions }, provide) {
    stack.server.clock.set(now);
    const phones = [];
    await provide(async options => {
      const phone = await openPhone(browser, stack, {
        ...phoneOptions,
        ...options,
      });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(phones.flatMap(phone => phone.errors)).toEqual([]);
  },

  phone: async ({ openPhone: open }, provide) => provide(await open()),
  page: ({ phone }, provide) => provide(phone.page),
});
