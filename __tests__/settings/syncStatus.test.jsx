import { screen } from '@testing-library/react-native';
import {
  anAppointment,
  anInvoice,
  aNote,
  aPatient,
  aPayment,
} from '../../test/builders.js';
import { press, renderApp, signedInRuntime } from '../../test/renderApp.jsx';

const patient = aPatient();
const patientId = patient.id;
const save = (type, fields) => tx => tx.save(type, fields);
const editPatient = fields => save('patient', { id: patientId, ...fields });

/** This phone does `here` offline. Another then does `there`, and syncs first. */
async function afterDisagreeing({ before, here, there }) {
  const app = await renderApp({
    async seed(tx) {
      await tx.save('patient', patient);
      await before?.(tx);
    },
  });
  await app.setOnline(false);
  await app.act(here);
  const other = await signedInRuntime({ backend: app.backend });
  await other.store.act(there);
  await other.syncNow();
  await other.stop();
  await app.setOnline(true);
  await press('Review');
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  return app;
}

async function expectAllSettled(app) {
  await app.sync();
  expect(screen.getByRole('heading', { name: 'Up to date' })).toBeVisible();
}

test('it shows when it last synced, and what waits', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await app.act(tx => tx.saveAll('patient', [aPatient(), aPatient()]));
  await press('Settings');
  await press('Sync status');
  expect(screen.getByText(/^Last synced: \w+, \d\d:\d\d$/)).toBeVisible();
  expect(screen.getByText('2 patients')).toBeVisible();

  app.backend.refuse(/sync/, 503, 'The database is down.');
  await app.setOnline(true);
  await screen.findByRole('heading', { name: 'Couldn’t sync' });
  expect(screen.getByText(/^The database is down/)).toBeVisible();

  app.backend.recover();
  await press('Sync now');
  expect(
    await screen.findByRole('heading', { name: 'Up to date' }),
  ).toBeVisible();
  expect(screen.queryByText('2 patients')).toBeNull();
});

describe('a refused write', () => {
  const invoice = anInvoice({ patientId });
  const deletingADebtor = {
    here: editPatient({ archived: true }),
    there: save('invoice', invoice),
  };

  test('says why, and can be discarded', async () => {
    const app = await afterDisagreeing(deletingADebtor);
    expect(screen.getByText(/has an unpaid invoice/)).toBeVisible();
    await press('Discard');
    expect(
      screen.getByText(/goes back to how the server has it/),
    ).toBeVisible();
    await press('Discard it');
    await expectAllSettled(app);
    expect((await app.get('patient', patientId)).archived).toBe(false);
  });

  test('can be sent again once its cause has gone', async () => {
    const app = await afterDisagreeing(deletingADebtor);
    await app.act(
      save('payment', aPayment({ invoiceId: invoice.id, amountMinor: 5500 })),
    );
    await press('Send again');
    await expectAllSettled(app);
    expect(app.account.data('patient', patientId).archived).toBe(true);
  });

  test('warns if discarding would erase the only copy, and opens its record', async () => {
    const payment = aPayment({ invoiceId: invoice.id });
    const refund = () =>
      save(
        'payment',
        aPayment({
          invoiceId: invoice.id,
          amountMinor: -2000,
          reversesId: payment.id,
          reason: 'Refund',
        }),
      );
    await afterDisagreeing({
      async before(tx) {
        await tx.save('invoice', invoice);
        await tx.save('payment', payment);
      },
      here: refund(),
      there: refund(),
    });
    expect(screen.getByText("Siân O'Neill · £20.00")).toBeVisible();
    await press('Discard');
    expect(
      screen.getByText(/only on this phone, and will be erased/),
    ).toBeVisible();
    await press('Keep it');
    await press('Open');
    expect(screen.getByRole('heading', { name: /FH-0001/ })).toBeVisible();
  });
});

describe('a conflict', () => {
  test('that dropped an alert can put it back beside the other phone’s', async () => {
    const app = await afterDisagreeing({
      here: editPatient({
        alerts: ['diabetes', 'allergies'],
        alertDetails: { allergies: 'latex' },
      }),
      there: editPatient({
        alerts: ['allergies'],
        alertDetails: { allergies: 'iodine' },
      }),
    });
    expect(screen.getByText(/Diabetes\s• Allergies: latex/)).toBeVisible();
    await press('Put it back');
    await expectAllSettled(app);
    expect(app.account.data('patient', patientId)).toMatchObject({
      alerts: ['allergies', 'diabetes'],
      alertDetails: { allergies: 'iodine; latex' },
    });
  });

  test.each([
    ['Use the other', true],
    ['Keep as it stands', false],
  ])('over consent is settled by "%s"', async (choice, consentMessaging) => {
    const app = await afterDisagreeing({
      here: editPatient({ consentMessaging: true }),
      there: editPatient({ gpName: 'Dr Rao' }),
    });
    expect(
      screen.getByText('Two answers for consent to messaging'),
    ).toBeVisible();
    await press(choice);
    await expectAllSettled(app);
    expect(app.account.data('patient', patientId)).toMatchObject({
      consentMessaging,
      gpName: 'Dr Rao',
    });
  });

  describe('over a note', () => {
    const visit = anAppointment({ patientId, status: 'in_progress' });
    const twoDrafts = {
      before: save('appointment', visit),
      here: save('note', aNote(visit, { plan: 'Refer to the GP.' })),
      there: save('note', aNote(visit)),
    };

    test('opens the note, which offers the text that lost', async () => {
      await afterDisagreeing(twoDrafts);
      await press('Open note');
      expect(await screen.findByText(/Refer to the GP/)).toBeVisible();
    });

    test('shows the text itself once the note has been discarded', async () => {
      const app = await afterDisagreeing(twoDrafts);
      await app.act(tx => tx.remove('note', visit.id));
      expect(screen.getByText(/Refer to the GP/)).toBeVisible();
      await press('Not needed');
      await expectAllSettled(app);
    });
  });

  test('over a number gives the old and the new', async () => {
    const app = await afterDisagreeing({
      here: save('invoice', anInvoice({ patientId })),
      there: save('invoice', anInvoice({ patientId })),
    });
    expect(
      screen.getByText(/FH-0001 was already taken, so this invoice is FH-0002/),
    ).toBeVisible();
    await press('Got it');
    await expectAllSettled(app);
  });

  test('over an issued invoice shows the lines that lost', async () => {
    const draft = anInvoice({ patientId, status: 'draft' });
    await afterDisagreeing({
      before: save('invoice', draft),
      here: save('invoice', { id: draft.id, discountMinor: 0 }),
      there: save('invoice', { id: draft.id, status: 'issued' }),
    });
    expect(
      screen.getByText(/came to £60\.00, for 2 × Home visit/),
    ).toBeVisible();
  });
});
