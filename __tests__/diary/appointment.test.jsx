import { addDays, localDay } from '@footround/domain/days';
import { screen } from '@testing-library/react-native';
import { anInvoice, aNote } from '../../test/builders.js';
import { comingTuesday, renderDiary, today } from '../../test/diarySteps.js';
import { fill, press, pressBack } from '../../test/renderApp.jsx';

async function openVisit({ status = 'booked', ...options } = {}) {
  const app = await renderDiary({
    day: today(),
    visits: [{ clock: '10:00', status }],
    ...options,
  });
  const [visit] = app.seeded;
  await press(/^Harold Pugh/);
  return { app, visit, stored: () => app.get('appointment', visit.id) };
}

const button = name => screen.queryByRole('button', { name });

test('recording consent at the prompt starts the visit and opens its note', async () => {
  const { stored } = await openVisit({ harold: { consentTreatment: false } });
  await press('Start visit');
  await press('Record consent and start');
  expect((await stored()).status).toBe('in_progress');
  expect(await screen.findByText('Sign & lock')).toBeVisible();
});

test('starting another day’s visit asks first, and moves it to today', async () => {
  const { visit, stored } = await openVisit({ day: comingTuesday() });
  await press('Start visit');
  await press('Cancel');
  expect(await stored()).toEqual(visit);

  await press('Start visit');
  await press('Move to now and start');
  const { start, status } = await stored();
  expect([localDay(start), status]).toEqual([today(), 'in_progress']);
});

test('yesterday’s visit keeps its day for the consent and the note, unless it is really today', async () => {
  const day = addDays(today(), -1);
  const { app, visit, stored } = await openVisit({
    day,
    harold: { consentTreatment: false },
  });
  await press('Start visit');
  await press('Record consent and start');
  const patient = await app.get('patient', visit.patientId);
  expect(localDay(patient.consentTreatmentAt)).toBe(day);
  const notice = await screen.findByText(/^This note will be dated/);

  await fill('Plan', 'Rest.');
  await press('The visit is today');
  await press('Move to now');
  expect(localDay((await stored()).start)).toBe(today());
  expect(notice).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Rest.');
});

test('going back to booked discards the draft everywhere', async () => {
  const { app, visit, stored } = await openVisit({ status: 'in_progress' });
  await app.act(tx => tx.save('note', aNote(visit)));
  await app.runtime.drafts.save(visit.id, {
    edits: { plan: 'Rest' },
    bases: {},
  });

  await press('Put back to booked');
  await press('Keep the note');
  expect(await app.all('note')).toHaveLength(1);

  await press('Put back to booked');
  await press('Discard draft');
  await app.sync();
  expect(await stored()).toMatchObject({ status: 'booked', noteId: null });
  expect(await app.all('note')).toEqual([]);
  expect(await app.runtime.drafts.ids()).toEqual([]);
});

test('a no-show offers Call and Rebook, and can be undone', async () => {
  const { app, stored } = await openVisit();
  await press('Mark no-show');
  expect((await stored()).status).toBe('no_show');
  await press('Call');
  expect(app.device.sharing.opened).toEqual(['tel:+447700900123']);
  await press('Rebook');
  expect(button('Patient, Harold Pugh')).toBeVisible();

  await pressBack();
  await press('Put back to booked');
  expect((await stored()).status).toBe('booked');
});

test('cancelling takes a reason, and can take the following visits', async () => {
  const { app } = await openVisit({
    visits: [0, 42].map(days => ({
      day: addDays(today(), days),
      clock: '10:00',
      seriesId: 'series',
    })),
  });
  await press('Cancel visit');
  await press('Cancel visit');
  expect(screen.getByText('Give a reason for cancelling')).toBeVisible();

  await press('In hospital', 'radio');
  await press('Cancel the following visits too', 'switch');
  await press('Cancel 2 visits');

  const cancelled = { status: 'cancelled', cancelReason: 'In hospital' };
  expect(await app.all('appointment')).toMatchObject([cancelled, cancelled]);
  expect(screen.getByText('In hospital')).toBeVisible();
  expect(button('Start visit')).toBeNull();
});

test('Navigate opens the maps app, and says so if it cannot', async () => {
  const { app } = await openVisit();
  await press('Navigate');
  expect(app.device.sharing.opened.map(decodeURIComponent)).toEqual([
    expect.stringContaining('=9 Corve Street, Ludlow, SY8 1AA'),
  ]);

  app.device.sharing.failure = new Error('No app could open that.');
  await press('Navigate');
  expect(screen.getByText('No app could open that.')).toBeVisible();
});

test('a completed visit leads to its invoice, and cannot be changed', async () => {
  const { app, visit } = await openVisit();
  await app.act(tx => tx.save('note', aNote(visit, { status: 'locked' })));
  for (const name of ['Cancel visit', 'Reschedule', 'Put back to booked']) {
    expect(button(name)).toBeNull();
  }
  await press('Create invoice');
  expect(await screen.findByRole('button', { name: /^Issue/ })).toBeVisible();
  await pressBack();

  const { id: appointmentId, patientId } = visit;
  await app.act(tx =>
    tx.save('invoice', anInvoice({ appointmentId, patientId })),
  );
  await press('View invoice');
  expect(await screen.findByRole('heading', { name: /FH-0001/ })).toBeVisible();
});

test('the patient’s profile lists the visit', async () => {
  await openVisit();
  await press(/Harold Pugh/);
  await press('Visits', 'tab');
  await press(/10:00–10:45/);
  expect(button('Start visit')).toBeVisible();
});
