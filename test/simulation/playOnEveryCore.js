// npm run simulate -- [--schedules 10000] [--seed N]
import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { playInProcess } from './playInProcess.js';

const PER_PROCESS = 250;

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    seed: { type: 'string', default: String(randomInt(1_000_000_000)) },
  },
});
const total = Number(values.schedules);
let passed = 0;

async function playBatch(batch) {
  const seed = Number(values.seed) + batch;
  const count = Math.min(PER_PROCESS, total - batch * PER_PROCESS);
  const failure = await playInProcess(seed, count);
  if (failure) {
    console.log(failure);
    console.log(
      `Shorten it: node test/simulation/play.js ${seed} ${count} --shrink`,
    );
    process.exitCode = 1;
  } else {
    passed += count;
    console.log(`${passed} of ${total} schedules passed`);
  }
}

console.log(`Seed ${values.seed}`);
const batches = [...Array(Math.ceil(total / PER_PROCESS)).keys()];
await pLimit(availableParallelism()).map(batches, playBatch);
