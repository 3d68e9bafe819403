import { addDays, DAY_MS, dayIn } from '@footround/domain/days';
import { findClash, holdsSlot } from '@footround/domain/diary/clashes';
import { isOverdue } from '@footround/domain/invoices/balance';
import { placeholdersIn } from '@footround/domain/messages/placeholders';
import { OBSERVATIONS, TESTS } from '@footround/domain/notes/checklist';
import { findingsOf } from '@footround/domain/notes/findings';
import { startTestServer } from '../../test/server/testServer.js';
import { addSample, signInToSample } from './addSample.js';
import { samplePractice } from './samplePractice.js';

const TODAY = '2027-03-09';
const NOW = Date.parse(`${TODAY}T11:00Z`);

const writesOf = options => [
  ...samplePractice({ practitionerId: 'practice', now: NOW, ...options }),
];
const ofType = (records, type) =>
  records.filter(record => record.type === type).map(({ data }) => data);

test('a seed always gives the same practice, and another seed another', () => {
  const month = seed => writesOf({ size: 'month', seed });
  const names = seed =>
    ofType(month(seed), 'patient').map(each => each.lastName);

  expect(month(7)).toEqual(month(7));
  expect(names(7)).not.toEqual(names(8));
});

test('notes use the checklist’s terms, and messages are filled in', () => {
  const writes = writesOf();
  const feet = ofType(writes, 'note').flatMap(note =>
    Object.values(note.footFindings),
  );

  for (const check of [...OBSERVATIONS, ...TESTS]) {
    const findings = feet.flatMap(foot => findingsOf(foot, check));
    const used = [...new Set(findings.map(({ term }) => term))];
    expect(used).not.toEqual([]);
    expect([check.clear, ...check.terms]).toEqual(expect.arrayContaining(used));
  }
  expect(
    ofType(writes, 'message').flatMap(({ body }) => placeholdersIn(body)),
  ).toEqual([]);
});

test('ten years is 2,000 patients, 20,000 visits and 100,000 records, within 10%', () => {
  const writes = writesOf({ size: 'decade' });
  const offBy = (list, wanted) => Math.abs(list.length / wanted - 1);

  expect(offBy(ofType(writes, 'patient'), 2000)).toBeLessThan(0.1);
  expect(offBy(ofType(writes, 'appointment'), 20_000)).toBeLessThan(0.1);
  expect(offBy(writes, 100_000)).toBeLessThan(0.1);
});

describe('on the real server', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test('its account signs in by a mailed code', async () => {
    const account = await signInToSample(server, server.mail);
    await addSample(account, { now: server.clock.now(), size: 'empty' });

    expect(await signInToSample(server, server.mail)).toMatchObject({
      practitionerId: account.practitionerId,
      needsSetup: false,
    });
  });

  test('it is still sent once the session token has run out', async () => {
    const account = await server.signIn();
    server.clock.advance(DAY_MS);
    await addSample(account, { now: server.clock.now(), size: 'empty' });

    expect((await server.signIn(account.email)).needsSetup).toBe(false);
  });

  test.each([
    ['on a working morning', '2027-03-09T11:00Z', 'Europe/London'],
    ['as the clocks go forward', '2027-03-28T00:05Z', 'Europe/London'],
    ['late on a Saturday', '2027-08-01T06:55Z', 'America/Los_Angeles'],
  ])(
    'made %s, it has work to do and a settled past',
    async (_when, time, timeZone) => {
      const now = Date.parse(time);
      const today = dayIn(timeZone, now);
      const monthAgo = addDays(today, -30);
      server.clock.set(now);
      const account = await server.signIn();
      await addSample(account, { now, timeZone });
      const { records } = await account.pullAll();

      const booked = ofType(records, 'appointment').filter(holdsSlot);
      const daysBooked = booked.map(({ start }) => dayIn(timeZone, start));
      expect(daysBooked).toContain(today);
      expect(daysBooked.filter(day => day < monthAgo)).toEqual([]);
      expect(booked.filter(visit => findClash(visit, booked))).toEqual([]);

      const unpaid = ofType(records, 'invoice').filter(
        ({ status }) => status === 'issued',
      );
      expect(unpaid.filter(invoice => isOverdue(invoice, today))).toHaveLength(
        3,
      );
      expect(unpaid.filter(({ issuedAt }) => issuedAt < monthAgo)).toEqual([]);

      const notes = ofType(records, 'note');
      expect(notes.filter(({ status }) => status === 'draft')).toHaveLength(1);

      const doneAt = records.map(
        ({ data }) => data.at ?? data.sentAt ?? data.lockedAt,
      );
      expect(doneAt.filter(at => Date.parse(at) > now)).toEqual([]);
    },
  );
});
