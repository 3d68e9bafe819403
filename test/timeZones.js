import { runInThisContext } from 'node:vm';

const ZONES = ['Europe/London', 'UTC', 'America/Los_Angeles'];

// Jest hands each test a copy of process.env, and only the real TZ moves Date.
const { env } = runInThisContext('process');
const machineZone = env.TZ;

/** Moves this process to a time zone. Use it inside `inEachZone`, which moves it back. */
export function setZone(zone) {
  env.TZ = zone;
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
}

function restoreZone() {
  if (machineZone === undefined) {
    delete env.TZ;
  } else {
    env.TZ = machineZone;
  }
}

/** Runs the tests that `define` declares in London, in UTC and west of it. */
export function inEachZone(define) {
  describe.each(ZONES)('in %s', zone => {
    beforeEach(() => setZone(zone));
    afterEach(restoreZone);
    define(zone);
  });
}
