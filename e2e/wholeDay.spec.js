import { anAppointment, aTextablePatient, aWrite } from '../test/builders.js';
import { createAccount } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { screenOf } from './support/screen.js';

const TODAY = '2027-03-09';
const TOMORROW = '2027-03-10';
const at = (clock, day = TODAY) => `${day}T${clock}:00.000Z`;

const ROUND = {
  '08:30': 'Ann',
  '09:30': 'Bob',
  '10:30': 'Cai',
  '11:30': 'Dot',
  '12:30': 'Eve',
  '13:30': 'Fay',
  '14:30': 'Guy',
  '15:30': 'Huw',
  '16:30': 'Ivy',
};
const NEXT_ROUND = { '09:00': 'Jim', '10:00': 'Kit' };

const COUNTS = {
  patient: 12,
  // Today's ten, tomorrow's two, and everyone's next.
  appointment: 22,
  note: 9,
  invoice: 9,
  payment: 8,
  recommendation: 1,
  message: 5,
};

test.use({ now: at('08:00') });

function bookings(round, day) {
  const written = { updatedAt: at('07:00') };
  return Object.entries(round).flatMap(([clock, firstName]) => {
    const patient = aTextablePatient({
      firstName,
      lastName: 'Price',
      consentTreatment: true,
    });
    const visit = anAppointment({
      patientId: patient.id,
      start: at(clock, day),
    });
    return [
      aWrite('patient', patient, written),
      aWrite('appointment', visit, written),
    ];
  });
}

async function bookFor(page, day, clock) {
  const { tap } = screenOf(page);
  await tap(/^Date, /);
  await page.getByLabel('Pick a date').fill(day);
  await tap('Done');
  await tap(/^Time, /);
  await page.getByLabel('Pick a time').fill(clock);
  await tap('Done');
  await tap('Book visit');
}

async function bookNewcomer(page) {
  const { tap, fill } = screenOf(page);
  await tap('New appointment');
  await tap(/^Patient, /);
  await tap('New patient');
  await fill({
    'First name': 'Tom',
    'Last name': 'Bevan',
    'Date of birth': '3/4/1955',
    Address: '1 Broad Street',
    Postcode: 'sy81ng',
  });
  await tap('Save patient');
  await bookFor(page, TODAY, '17:30');
}

async function treat(
  screen,
  { consent, pay = () => screen.tap('Paid £38 cash'), advise } = {},
) {
  const { tap, fill } = screen;
  await tap('Start visit');
  await consent?.();
  await fill({
    Subjective: 'No new concerns.',
    Objective: 'Nails long.',
    Assessment: 'Routine care needed.',
    Plan: 'Review in six weeks.',
  });
  await tap('Routine foot care', 'checkbox');
  await tap('Sign & lock');
  await tap('Lock note');
  await pay();
  await tap(/^Book \w{3} \d+ Apr/);
  await advise?.();
  await tap('Back to Today');
}

const UNUSUAL = {
  async Bob({ tap, page }) {
    await tap('Open this visit');
    await tap(/^Mark no-show/);
    await tap('Rebook');
    await bookFor(page, '2027-03-12', '10:00');
    await tap('Back');
  },
  Cai: screen =>
    treat(screen, {
      async pay() {
        await screen.tap('Other amount');
        await screen.fill({ Amount: '20' });
        await screen.tap('Record £20 cash');
      },
    }),
  Dot: screen =>
    treat(screen, {
      async advise() {
        await screen.tap('Recommend treatment');
        await screen.fill({ Treatment: 'Insoles', Advice: 'Wear them daily.' });
        await screen.tap('Save and share');
        await screen.tap('Open in Messages');
      },
    }),
  Eve: screen => treat(screen, { pay: () => screen.tap('Pay later') }),
  Tom: screen =>
    treat(screen, { consent: () => screen.tap('Record consent and start') }),
};

async function sendEach(page, names) {
  for (const name of names) {
    await page
      .getByRole('button', { name: 'Open in Messages' })
      .filter({ hasText: name })
      .tap();
  }
  await screenOf(page).tap('Back to Today');
}

const recordsOn = (phone, type) =>
  phone.page.evaluate(
    table =>
      window.footround.runtime.store.read(db =>
        db.records(`SELECT data FROM ${table} ORDER BY id`),
      ),
    `${type}s`,
  );

test('a whole day of ten visits offline leaves no evening admin', async ({
  openPhone,
  stack,
}) => {
  test.slow();
  const account = await createAccount(stack, 'empty');
  await account.push([
    ...bookings(ROUND, TODAY),
    ...bookings(NEXT_ROUND, TOMORROW),
  ]);
  const phone = await openPhone({ account });
  const { page } = phone;
  const screen = screenOf(page);
  const { tap, sees } = screen;

  await phone.setOnline(false);
  await sees('Offline – changes saved on phone');
  await bookNewcomer(page);
  for (const [clock, name] of Object.entries({ ...ROUND, '17:30': 'Tom' })) {
    await test.step(`${clock} ${name}`, async () => {
      stack.server.clock.set(at(clock));
      await page.clock.setSystemTime(at(clock));
      await sees(`${clock} · ${name}`);
      await (UNUSUAL[name] ?? treat)({ ...screen, page });
    });
  }
  await sees('Round finished · 9 visits done');

  await tap('Remind tomorrow, 2 patients not reminded');
  await sendEach(page, ['Jim', 'Kit']);
  await tap('Send invoices, 2 unpaid invoices not sent');
  await sees('Waiting to sync');

  await phone.setOnline(true);
  await sendEach(page, ['Cai', 'Eve']);
  await sees('Nothing to do');
  const texts = (await phone.opened()).map(({ url }) =>
    decodeURIComponent(url),
  );
  expect(texts.at(-2)).toMatch(
    /Hello Cai.*£18(\.00)? is due.*How to pay: http/s,
  );

  await phone.sync();
  const second = await openPhone({ account });
  await screenOf(second.page).sees('Round finished · 9 visits done');
  await screenOf(second.page).sees('Nothing to do');
  for (const [type, count] of Object.entries(COUNTS)) {
    const records = await recordsOn(second, type);
    expect(records, type).toHaveLength(count);
    expect(records, type).toEqual(await recordsOn(phone, type));
  }
});

test('Start is in reach on a small phone in the largest text', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    practice: 'month',
    width: 320,
    fontScale: 2,
  });
  await expect(
    page.getByRole('button', { name: 'Start visit' }),
  ).toBeInViewport({ ratio: 1 });
});
