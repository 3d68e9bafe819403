import { fireEvent, screen } from '@testing-library/react-native';
import { anInvoice, aPayment, aTextablePatient } from '../../test/builders.js';
import { daysAgo } from '../../test/invoiceScreens.js';
import { press, renderApp, settle } from '../../test/renderApp.jsx';
import { inGroup, seedPrice } from '../../test/todaySteps.js';

const SEND = 'Open in Messages';

const greeted = app =>
  app.device.sharing.opened.map(
    url => decodeURIComponent(url).match(/Hello (\w+)/)[1],
  );

async function openReminders(patients) {
  const app = await renderApp({
    async seed(tx) {
      let hour = 10;
      for (const [name, patient] of Object.entries(patients)) {
        await seedPrice(tx, name, { days: 1, clock: `${hour++}:00`, patient });
      }
    },
  });
  await press(/^Remind tomorrow/);
  return app;
}

test('Remind tomorrow takes one tap a patient, and picks up where it left off', async () => {
  const app = await openReminders({ Ann: {}, Bob: {}, Cai: {} });
  await press(SEND);
  await app.restart();
  await press('Remind tomorrow, 2 patients not reminded');
  await press(SEND);
  await press(SEND);

  expect(greeted(app)).toEqual(['Ann', 'Bob', 'Cai']);
  expect(await screen.findByText('Nobody left to remind')).toBeVisible();
  await press('Back to Today');
  expect(screen.getByText('Nothing to do')).toBeVisible();
});

test('a double tap messages one patient, and “Not sent?” puts them back', async () => {
  const app = await openReminders({ Ann: {}, Bob: {} });
  const button = await screen.findByRole('button', {
    name: SEND,
    disabled: false,
  });
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();
  await press('Not sent?');
  await press(SEND);
  expect(greeted(app)).toEqual(['Ann', 'Ann']);
});

test('a message that cannot be opened is shown, and stays next', async () => {
  const app = await openReminders({ Ann: {}, Bob: {} });
  app.device.sharing.failure = new Error('No app can send a text.');
  await press(SEND);
  expect(screen.getByText('No app can send a text.')).toBeOnTheScreen();
  app.device.sharing.failure = null;
  await press(SEND);
  expect(greeted(app)).toEqual(['Ann']);
});

test('those who can’t be messaged are listed with the reason, Call and Done', async () => {
  const app = await openReminders({
    Ann: { consentMessaging: false },
    Bob: { phone: '+441632960123' },
  });
  expect(
    (await inGroup('Ann Price')).getByText(/not given consent/),
  ).toBeVisible();
  expect(
    (await inGroup('Bob Price')).getByText(/has a landline/),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: SEND })).toBeNull();

  await press('Call Bob Price');
  await press('Done: Bob Price');
  expect(app.device.sharing.opened).toEqual(['tel:+441632960123']);
  expect(screen.getByText('1 patient not reminded')).toBeVisible();
  expect(await app.all('message')).toEqual([]);
});

test('Chase overdue asks for what is left to pay', async () => {
  const app = await renderApp({
    async seed(tx) {
      const { id: patientId } = await tx.save('patient', aTextablePatient());
      const { id } = await tx.save(
        'invoice',
        anInvoice({ patientId, issuedAt: daysAgo(20) }),
      );
      await tx.save('payment', aPayment({ invoiceId: id }));
    },
  });
  await press('Chase overdue, 1 invoice to chase');
  await press(SEND);
  expect(await screen.findByText('Nobody left to chase')).toBeVisible();
  const [{ body }] = await app.all('message');
  expect(body).toMatch(/£35(\.00)? is still to pay on invoice FH-0001/);
});

test('an invoice issued offline waits for its link', async () => {
  const app = await renderApp({
    seed: tx => tx.save('patient', aTextablePatient()),
  });
  await app.setOnline(false);
  await app.act(tx =>
    tx.save(
      'invoice',
      anInvoice({ patientId: app.seeded.id, issuedAt: daysAgo(0) }),
    ),
  );
  await press('Send invoices, 1 unpaid invoice not sent');
  expect(
    screen.getByRole('heading', { name: 'Waiting to sync' }),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: SEND })).toBeNull();

  await app.setOnline(true);
  await press(SEND);
  expect(await screen.findByText('No invoices left to send')).toBeVisible();
});

test('a long round is counted in full only once it is opened', async () => {
  await renderApp({
    async seed(tx) {
      const { id: patientId } = await tx.save('patient', aTextablePatient());
      const unsent = () => anInvoice({ patientId, issuedAt: daysAgo(0) });
      await tx.saveAll('invoice', Array.from({ length: 22 }, unsent));
    },
  });
  await press('Send invoices, Over 20 unpaid invoices not sent');
  expect(await screen.findByText('22 unpaid invoices not sent')).toBeVisible();
});
