import { databaseUnavailable } from '../http/handleErrors.js';

const TIMEOUT_MS = 5000;

export const health = {
  routes({ router }, { db }) {
    router.get('/health', async (req, res) => {
      try {
        await db('accounts').first('id').timeout(TIMEOUT_MS);
      } catch (error) {
        throw databaseUnavailable(error);
      }
      res.json({ status: 'ok' });
    });
  },
};
