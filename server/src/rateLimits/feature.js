import { MINUTE_MS } from '@footround/domain/days';

export const rateLimits = {
  jobs: [
    {
      name: 'forget spent rate limits',
      everyMs: 60 * MINUTE_MS,
      run: ({ db, now }) =>
        db('rateLimits').where('expire', '<', now()).delete(),
    },
  ],
};
