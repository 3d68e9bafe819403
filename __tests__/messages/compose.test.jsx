import { fireEvent, screen } from '@testing-library/react-native';
import { aMessage, aPatient } from '../../test/builders.js';
import { openThread, openVisit, seedVisit } from '../../test/messageSteps.js';
import {
  fill,
  press,
  pressBack,
  renderApp,
  settle,
} from '../../test/renderApp.jsx';
import { memoryDevice } from '../../test/standIns/memoryDevice.js';

const typed = () => screen.getByLabelText('Message').props.value;

async function compose({ patient, platform = 'ios' } = {}) {
  const app = await renderApp({
    device: memoryDevice({ platform }),
    seed: tx => seedVisit(tx, { patient }),
  });
  await openThread();
  await press('Compose');
  return app;
}

test('a message sent offline is logged once for a double tap, and syncs', async () => {
  const app = await compose();
  await app.setOnline(false);
  await fill('Message', 'I have your cream.');
  const send = await screen.findByRole('button', {
    name: 'Open in Messages',
    disabled: false,
  });
  fireEvent.press(send);
  fireEvent.press(send);
  await settle();

  expect(await screen.findByText(/^Opened in Messages · /)).toBeVisible();
  expect(screen.getByText('I have your cream.')).toBeVisible();
  expect(app.device.sharing.opened).toHaveLength(1);
  expect(await app.store.sync.counts()).toEqual({ waiting: 1, refused: 0 });
  await app.setOnline(true);
  await app.sync();
  expect(await app.store.sync.counts()).toEqual({ waiting: 0, refused: 0 });
});

test('typing survives another template, a refusal, a failure and Back', async () => {
  const app = await compose();
  await fill('Message', 'See you {soon}');
  await press('Reminder', 'radio');
  expect(typed()).toMatch(/^Hello Siân, a reminder .* at 10:00/);
  await press('Own words', 'radio');
  await press('Open in Messages');
  expect(screen.getByText(/\{soon\} is not filled in/)).toBeVisible();

  await fill('Message', 'See you soon');
  app.device.sharing.failure = new Error('No app could open that.');
  await press('Open in Messages');
  expect(screen.getByText('No app could open that.')).toBeVisible();
  await pressBack();
  await press('Keep editing');
  expect(typed()).toBe('See you soon');
  expect(await app.all('message')).toEqual([]);
});

test('a carer with a landline is e-mailed, unless the patient is chosen', async () => {
  const app = await compose({
    patient: {
      carerName: 'Ann Price',
      carerPhone: '+441632960123',
      carerEmail: 'ann@example.com',
      carerGetsMessages: true,
    },
  });
  await press('Reminder', 'radio');
  expect(screen.queryByRole('radio', { name: 'Text' })).toBeNull();
  await press('Open in Mail');
  await press('Compose');
  await press('Reminder', 'radio');
  await press("Siân O'Neill", 'radio');
  await press('Open in Messages');

  expect(app.device.sharing.opened.map(decodeURIComponent)).toEqual([
    expect.stringMatching(/^mailto:ann@example.com\?.*body=Hello Ann/),
    expect.stringMatching(/^sms:\+447700900123&body=Hello Siân/),
  ]);
  expect(await screen.findByText('Reminder · To Ann Price')).toBeVisible();
});

test('a share cancelled on Android can be marked not sent', async () => {
  const app = await compose({ platform: 'android' });
  app.device.sharing.dismisses = true;
  await press('Reminder', 'radio');
  await press('Share', 'radio');
  await press('Open the share sheet');
  await press(/Opened in the share sheet/);
  await press('Mark as not sent');

  expect(await screen.findByText(/^Not sent · /)).toBeVisible();
  expect(await app.all('message')).toMatchObject([
    { notSentAt: expect.any(String) },
  ]);
});

test('a share sheet that never answers frees the button, and is logged after a kill', async () => {
  const app = await compose();
  app.device.sharing.share = () => new Promise(() => {});
  await fill('Message', 'On my way');
  await press('Share', 'radio');
  await press('Open the share sheet');
  await screen.findByRole(
    'button',
    { name: 'Open the share sheet', disabled: false },
    { timeout: 10_000 },
  );
  expect(await app.all('message')).toEqual([]);

  await app.restart();
  expect(await screen.findByText(/mark it not sent/)).toBeVisible();
  await app.restart();
  expect(await app.all('message')).toMatchObject([{ body: 'On my way' }]);
});

test('Message patient waits for consent, then offers running late on the day', async () => {
  const app = await renderApp({
    seed: tx =>
      seedVisit(tx, { inDays: 0, patient: { consentMessaging: false } }),
  });
  await openVisit();
  expect(
    screen.getByRole('button', { name: 'Message patient' }),
  ).toBeDisabled();
  await press('Record consent to messages');
  await press('Record consent');
  await press('Message patient');
  await press('30 min', 'radio');
  await press('Open in Messages');

  expect(await app.all('message')).toMatchObject([
    {
      template: 'runningLate',
      appointmentId: app.seeded.visit.id,
      body: expect.stringContaining('there by 10:30'),
    },
  ]);
});

test('the Messages tab finds a thread by its patient', async () => {
  await renderApp({
    async seed(tx) {
      const { patient } = await seedVisit(tx);
      const tom = await tx.save('patient', aPatient({ firstName: 'Tom' }));
      await tx.saveAll('message', [
        aMessage({ patientId: patient.id, body: 'For her' }),
        aMessage({ patientId: tom.id, body: 'For him' }),
      ]);
    },
  });
  await press('Messages', 'tab');
  expect(await screen.findByText('For him')).toBeVisible();
  await fill('Find a patient', 'sian');
  await settle();
  expect(screen.queryByText('For him')).toBeNull();
  await press(/For her/);
  expect(screen.getByRole('heading', { name: "Siân O'Neill" })).toBeVisible();
});
