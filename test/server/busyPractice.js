import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { keyOf, practiceWrite, visitWrites } from './practiceWrites.js';

const RETRY_MS = 50;

/**
 * A practice that syncs visit after visit, and remembers what was acknowledged.
 * `nextClient()` gives the signed-in client for each call. A call that gets no
 * answer is sent again, and any answer but success is thrown.
 */
export function busyPractice(nextClient) {
  const acknowledged = new Map();
  const pulled = new Set();
  const counts = { syncs: 0, unanswered: 0 };
  let cursor;

  async function untilAnswered(call, signal) {
    while (!signal?.aborted) {
      try {
        return await call(nextClient());
      } catch (error) {
        if (!error.isAxiosError) {
          throw error;
        }
        counts.unanswered += 1;
        await sleep(RETRY_MS);
      }
    }
  }

  async function push(client, writes) {
    for (const [at, result] of (await client.push(writes)).entries()) {
      assert.notEqual(result.status, 'rejected', result.reason);
      acknowledged.set(keyOf(result), (result.record ?? writes[at]).data);
    }
  }

  async function pull(client) {
    const changes = await client.pullAll(cursor);
    changes.records.forEach(record => pulled.add(keyOf(record)));
    cursor = changes.cursor;
    counts.syncs += 1;
  }

  async function workUntil(signal, pauseMs = 0) {
    await untilAnswered(client => client.push([practiceWrite(client)]), signal);
    while (!signal.aborted) {
      await sleep(Math.random() * 2 * pauseMs);
      const writes = Object.values(visitWrites());
      await untilAnswered(client => push(client, writes), signal);
      await untilAnswered(pull, signal);
    }
  }

  /** Throws unless each write is as it was acknowledged. Gives their count. */
  async function checkNothingLost(client) {
    await pull(client);
    const { records } = await client.pullAll();
    const stored = new Map(records.map(each => [keyOf(each), each.data]));
    for (const [key, data] of acknowledged) {
      assert.ok(stored.has(key), `${key} was acknowledged, and is lost`);
      assert.deepEqual(stored.get(key), { ...stored.get(key), ...data });
      assert.ok(pulled.has(key), `The pulls skipped ${key}`);
    }
    const numbers = records.flatMap(({ data }) => data.number ?? []);
    assert.equal(new Set(numbers).size, numbers.length, 'A number is shared');
    return acknowledged.size;
  }

  return { counts, workUntil, checkNothingLost };
}
