import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { rareSchedules } from './rareSchedules.js';
import { runSchedule } from './runSchedule.js';
import { schedules } from './schedules.js';
import { prepareEmptyDatabase } from './simulatedServer.js';

/** Plays seeded schedules until one fails. Takes and gives what `fc.check` does. */
export async function simulate(options) {
  const folder = await mkdtemp(path.join(tmpdir(), 'footround-simulation-'));
  try {
    await prepareEmptyDatabase(folder);
    return await fc.check(
      fc.asyncProperty(schedules, schedule => runSchedule(folder, schedule)),
      { unbiased: true, examples: rareSchedules, ...options },
    );
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function describeFailure({ seed, counterexample, errorInstance }) {
  const [{ phoneCount, steps }] = counterexample;
  return [
    errorInstance.stack,
    `Seed ${seed}, with ${phoneCount} phones, after these steps:`,
    ...steps.map(step => `  ${JSON.stringify(step)}`),
  ].join('\n');
}
