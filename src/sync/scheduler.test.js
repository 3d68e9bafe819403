import { createScheduler } from './scheduler.js';

let run;
let phase;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  run = jest.fn(async () => {});
  scheduler = createScheduler({
    run,
    online: true,
    onStatus: status => (phase = status.phase),
  });
});
afterEach(() => jest.useRealTimers());

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

test('a burst of writes makes one sync, and more follow while the app is open', async () => {
  scheduler.soon();
  scheduler.soon();
  await pass(1);
  expect(run).toHaveBeenCalledTimes(1);
  await pass(30);
  expect(run).toHaveBeenCalledTimes(2);
});

test('a failure is retried five times, each after a longer wait, and then pauses', async () => {
  const times = [];
  run.mockImplementation(async () => {
    times.push(Date.now());
    throw new Error('down');
  });
  await scheduler.now();
  await pass(3600);
  expect(times.map(time => (time - times[0]) / 1000)).toEqual([
    0, 2, 6, 14, 30, 62,
  ]);
  expect(phase).toBe('paused');

  run.mockResolvedValue();
  scheduler.setOnline(false);
  scheduler.setOnline(true);
  await pass(0);
  expect(phase).toBe('idle');
});

test('being offline spends no retries', async () => {
  run.mockImplementation(async () => {
    scheduler.setOnline(false);
    throw new Error('signal lost');
  });
  await scheduler.now();
  scheduler.soon();
  await pass(3600);
  expect(run).toHaveBeenCalledTimes(1);
  expect(phase).toBe('idle');
});
