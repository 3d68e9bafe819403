import { screen } from '@testing-library/react-native';
import { anInvoice, aNote, aPatient } from '../../test/builders.js';
import { daysAgo } from '../../test/invoiceScreens.js';
import { press, pressBack, renderApp } from '../../test/renderApp.jsx';
import { inGroup, seedPrice } from '../../test/todaySteps.js';

test('the next visit has its alerts and access notes, Navigate, Call, Running late and Start', async () => {
  const app = await renderApp({
    async seed(tx) {
      await seedPrice(tx, 'Bob', { clock: '08:00', status: 'no_show' });
      const patient = { alerts: ['diabetes'], accessNotes: 'Key safe 4821' };
      return seedPrice(tx, 'Ann', { patient });
    },
  });
  const card = await inGroup('Next visit');
  for (const text of ['Ann Price', 'Diabetes', 'Key safe 4821']) {
    expect(card.getByText(text)).toBeVisible();
  }

  await press('Navigate');
  await press('Call');
  await press('Running late');
  await press('Open in Messages');
  const [map, call, text] = app.device.sharing.opened.map(decodeURIComponent);
  expect(map).toContain('4 Mill Lane');
  expect(call).toBe('tel:+447700900123');
  expect(text).toMatch(/minutes late for your 10:00 visit/);

  await press('Start visit');
  expect((await app.get('appointment', app.seeded.id)).status).toBe(
    'in_progress',
  );
});

test('the counts open Invoices under their filters', async () => {
  await renderApp({
    async seed(tx) {
      const { id: patientId } = await tx.save('patient', aPatient());
      for (const issuedAt of [daysAgo(30), daysAgo(1)]) {
        await tx.save('invoice', anInvoice({ patientId, issuedAt }));
      }
    },
  });
  await press('Overdue, 1');
  expect(screen.getByRole('radio', { name: 'Overdue, 1' })).toBeChecked();
  await press('Today', 'tab');
  await press('Unpaid, 2');
  expect(screen.getByRole('radio', { name: 'Issued, 2' })).toBeChecked();
});

test('each visit’s To do line opens the place to do it', async () => {
  await renderApp({
    async seed(tx) {
      await seedPrice(tx, 'Ann', { days: -1, status: 'in_progress' });
      await seedPrice(tx, 'Bob', { days: -2 });
      const visit = await seedPrice(tx, 'Cai', { days: -3 });
      await tx.save('note', aNote(visit, { status: 'locked' }));
    },
  });
  await press(/^Note not locked, Ann Price/);
  expect(await screen.findByLabelText('Subjective')).toBeVisible();
  await pressBack();
  await press(/^Visit not invoiced, Cai Price/);
  expect(
    await screen.findByRole('button', { name: 'Create invoice' }),
  ).toBeVisible();
  await pressBack();
  await press(/^Visit never started, Bob Price/);
  await press('Mark no-show');
  await pressBack();
  expect(screen.getByRole('button', { name: 'To do, 2' })).toBeVisible();
  expect(screen.queryByText('Visit never started')).toBeNull();
});

test.each([
  [/^For a week/, -7],
  [/^Dismiss/, null],
])('%s takes a line off To do', async (choice, days) => {
  const app = await renderApp({
    seed: tx => seedPrice(tx, 'Bob', { days: -2 }),
  });
  await press(/^Put off or dismiss: Bob Price/);
  await press(choice);
  expect(await screen.findByText('Nothing to do')).toBeVisible();
  expect(await app.all('snooze')).toMatchObject([
    { id: `unstarted:${app.seeded.id}`, until: days && daysAgo(days) },
  ]);
});

test('a patient who is due back can be messaged, and leaves the list once booked', async () => {
  const app = await renderApp({
    async seed(tx) {
      const visit = await seedPrice(tx, 'Ann', { days: -45 });
      await tx.save('note', aNote(visit, { status: 'locked' }));
    },
  });
  await press('Due back, 1 patient to book');
  expect(
    screen.getByRole('heading', { name: 'SY8 · 1 patient' }),
  ).toBeVisible();
  expect(screen.getByText('Due 3 days ago')).toBeVisible();

  await press('Message Ann Price');
  await press('Open in Messages');
  expect(await app.all('message')).toMatchObject([{ template: 'dueBack' }]);
  expect(await screen.findByText(/^Messaged /)).toBeVisible();

  await press('Book Ann Price');
  await press('Book visit');
  expect(await screen.findByText('Nobody is due back')).toBeVisible();
});
