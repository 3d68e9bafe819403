import { LIMITS } from '@footround/domain/limits';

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

/** Sends writes through a signed-in client. Throws unless all are accepted. */
export async function pushWrites(client, writes) {
  for (const batch of batchesOf(writes)) {
    const results = await client.push(batch);
    const refused = results.find(({ status }) => status !== 'applied');
    if (refused) {
      throw new Error(`The server did not take ${JSON.stringify(refused)}`);
    }
  }
}
