import { expect, test } from './support/fixtures.js';
import { screenOf } from './support/screen.js';

test.use({ phoneOptions: { practice: 'sample' } });

/** Counts what the page itself feels, so that no step can go uncounted. */
async function countEffort(page) {
  const effort = await page.evaluateHandle(() => {
    const counts = { taps: 0, keys: 0 };
    const count = (event, name) =>
      addEventListener(event, () => (counts[name] += 1), { capture: true });
    count('pointerdown', 'taps');
    count('keydown', 'keys');
    count('beforeinput', 'keys');
    return counts;
  });
  return async () => {
    const { taps, keys } = await effort.jsonValue();
    expect(keys, 'keys pressed').toBe(0);
    return taps;
  };
}

for (const signal of ['online', 'offline']) {
  test(`a routine visit is locked in seven taps, and paid and rebooked in ten, ${signal}`, async ({
    phone,
    page,
  }) => {
    const { tap, isOn } = screenOf(page);
    await phone.setOnline(signal === 'online');
    const tapsSoFar = await countEffort(page);

    await tap(/^Start visit/);
    await tap('Copy last visit');
    await tap('No new concerns', 'checkbox');
    await tap('Confirm for today');
    await tap(/^All four pulses felt/, 'checkbox');
    await tap('Sign & lock');
    await tap('Lock note');
    await isOn('Wrap up');
    const toLock = await tapsSoFar();

    await tap('Paid £38 cash');
    await tap('Book Tue 20 Apr, 10:30');
    await tap('Back to Today');
    await isOn('Today');
    const inAll = await tapsSoFar();

    console.log(`${signal}\ntaps to lock: ${toLock}\ntaps in all: ${inAll}`);
    expect(toLock).toBeLessThanOrEqual(7);
    expect(inAll).toBeLessThanOrEqual(10);

    await phone.setOnline(true);
    await phone.sync();
    const stored = async (type, isIt) =>
      (await phone.account.all(type)).find(isIt);
    const note = await stored(
      'note',
      each => each.visitAt === '2027-03-09T10:30:00.000Z',
    );
    const felt = { pulses: ['Dorsalis pedis: Felt', 'Posterior tibial: Felt'] };
    expect(note).toMatchObject({
      status: 'locked',
      subjective: 'No new concerns.',
      assessment: expect.stringMatching(/\w/),
      plan: expect.stringMatching(/\w/),
      footFindings: { left: felt, right: felt },
      treatmentNames: ['Routine foot care'],
    });
    expect(
      await stored('invoice', each => each.appointmentId === note.id),
    ).toMatchObject({ status: 'paid', paidMinor: 3800 });
    expect(
      await stored(
        'appointment',
        each => each.patientId === note.patientId && each.status === 'booked',
      ),
    ).toMatchObject({ start: '2027-04-20T09:30:00.000Z' });
  });
}

test('a known patient is booked from the Diary in four taps', async ({
  phone,
  page,
}) => {
  const { tap, sees } = screenOf(page);
  await phone.go('Diary', { day: '2027-08-03' });
  const tapsSoFar = await countEffort(page);

  await tap(/^Book.* 10:00/);
  await tap(/^Patient, /);
  await tap(/^Kenneth Abbott/);
  await tap('Book visit');
  await sees('10:00–10:45');

  const toBook = await tapsSoFar();
  console.log(`taps to book: ${toBook}`);
  expect(toBook).toBeLessThanOrEqual(4);
});
