import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@footround/domain/days';
import { runIfDue } from './runIfDue.js';

/** Keeps periodic jobs running. `stop` waits for those under way. */
export function startJobs(services, jobs) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function keepRunning(job) {
    while (!signal.aborted) {
      await runIfDue(services, job, signal).catch(err =>
        services.logger.error({ err, job: job.name }, 'job failed'),
      );
      const pause = Math.min(job.everyMs, MINUTE_MS);
      // Stopping cuts the pause short by rejecting it.
      await sleep(pause, null, { signal }).catch(() => {});
    }
  }

  const running = jobs.map(keepRunning);
  return {
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
