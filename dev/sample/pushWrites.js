import { LIMITS } from '@footround/domain/limits';
import { bodyOf, signedInClient } from '../../test/server/httpClient.js';

function* batchesOf(writes) {
  let batch = [];
  for (const write of writes) {
    if (batch.push(write) === LIMITS.batchWrites) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

async function refreshed({ http, refreshToken }) {
  const session = bodyOf(await http.post('/auth/refresh', { refreshToken }));
  return signedInClient(http, session);
}

/** Sends writes through a signed-in client. Throws unless all are accepted. */
export async function pushWrites(account, writes) {
  let client = account;
  for (const batch of batchesOf(writes)) {
    let answer = await client.http.post('/sync', { writes: batch });
    // The largest sample can outlast a session token.
    if (answer.status === 401) {
      client = await refreshed(client);
      answer = await client.http.post('/sync', { writes: batch });
    }
    const { results } = bodyOf(answer);
    const refused = results.find(({ status }) => status !== 'applied');
    if (refused) {
      throw new Error(`The server did not take ${JSON.stringify(refused)}`);
    }
  }
}
