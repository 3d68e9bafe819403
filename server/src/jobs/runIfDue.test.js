import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@footround/domain/days';
import { eventually } from '../../../test/server/hosting.js';
import { onPostgres } from '../../../test/server/testDatabase.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { openServices } from '../services.js';
import { runIfDue } from './runIfDue.js';
import { startJobs } from './startJobs.js';

let server;
let one;
let other;
beforeAll(async () => {
  server = await startTestServer();
  one = server.services;
  // Only PostgreSQL serves a second instance.
  other = onPostgres
    ? await openServices(one.config, one)
    : { ...one, close() {} };
});
afterAll(async () => {
  await other.close();
  await server.close();
});

const aJob = (run, everyMs = 60 * MINUTE_MS) => ({
  name: randomUUID(),
  everyMs,
  run: jest.fn(run),
});
const offerToAll = job =>
  Promise.all([one, other, one, other].map(each => runIfDue(each, job)));

test('a job runs once a period, however many instances offer', async () => {
  const job = aJob();
  await offerToAll(job);
  server.clock.advance(58 * MINUTE_MS);
  await offerToAll(job);
  expect(job.run).toHaveBeenCalledTimes(1);

  server.clock.advance(2 * MINUTE_MS);
  await offerToAll(job);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a job whose instance stopped answering is taken up by another', async () => {
  const job = aJob();
  let wake;
  job.run.mockReturnValueOnce(new Promise(resolve => (wake = resolve)));
  const stalled = runIfDue(one, job);
  await eventually(() => job.run.mock.calls.length);
  await runIfDue(other, job);
  expect(job.run).toHaveBeenCalledTimes(1);

  server.clock.advance(MINUTE_MS);
  await runIfDue(other, job);
  expect(job.run).toHaveBeenCalledTimes(2);
  wake();
  await stalled;
});

test('a job that fails is logged and run again', async () => {
  const job = aJob(() => Promise.reject(new Error('No luck')), 10);
  const jobs = startJobs(one, [job]);
  await eventually(() => job.run.mock.calls.length >= 2).finally(jobs.stop);
  expect(server.logs.join()).toContain(
    `"job":"${job.name}","msg":"job failed"`,
  );
});
