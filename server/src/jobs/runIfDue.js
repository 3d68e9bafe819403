import { randomUUID } from 'node:crypto';

// A job whose instance was killed waits this long for another to take it up.
const LEASE_MS = 30_000;
const RENEW_MS = LEASE_MS / 3;

async function takeLease({ db, now }, name, holder) {
  const taken = await db('jobLeases')
    .insert({ name, holder, freeAt: now() + LEASE_MS })
    .onConflict('name')
    .merge()
    .where('jobLeases.freeAt', '<=', now())
    .returning('name');
  return taken.length > 0;
}

/** Runs a job, unless it ran lately or another instance is running it. */
export async function runIfDue(services, { name, everyMs, run }, signal) {
  const { db, now, logger } = services;
  const holder = randomUUID();
  if (!(await takeLease(services, name, holder))) {
    return;
  }

  const nextRunAt = now() + everyMs;
  const holdUntil = freeAt =>
    db('jobLeases')
      .where({ name, holder })
      .update({ freeAt })
      .catch(err => logger.warn({ err, job: name }, 'lease not updated'));
  const renewal = setInterval(() => holdUntil(now() + LEASE_MS), RENEW_MS);
  try {
    await run(services, signal);
  } finally {
    clearInterval(renewal);
    await holdUntil(nextRunAt);
  }
}
