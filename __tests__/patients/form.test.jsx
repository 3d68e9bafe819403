import { localDay } from '@footround/domain/days';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { savePatient } from '../../src/store/patients/patients.js';
import { aPatient } from '../../test/builders.js';
import {
  fill,
  press,
  pressBack,
  renderApp,
  settle,
  signedInRuntime,
} from '../../test/renderApp.jsx';
import { inEachZone, setZone } from '../../test/timeZones.js';

const SIAN = {
  'First name': 'Siân',
  'Last name': 'O’Neill',
  'Date of birth': '5th July 48',
  Address: '4 Mill Lane, Ludlow',
  Postcode: 'sy81aa',
};

async function startAdding(fields, options) {
  const app = await renderApp(options);
  await press(/^Patients/, 'tab');
  await press('Add patient');
  for (const [label, text] of Object.entries({ ...SIAN, ...fields })) {
    await fill(label, text);
  }
  return app;
}

async function startEditing(fields) {
  const app = await renderApp({
    seed: tx => tx.save('patient', aPatient(fields)),
  });
  await press(/^Patients/, 'tab');
  await press(/Siân O'Neill/);
  await press('Edit');
  return app;
}

describe('adding a patient', () => {
  test('stores what was typed tidily, and assumes no alerts or consent', async () => {
    const app = await startAdding({ Phone: '+44 (0)7700 900 123' });
    await press('Save patient');

    expect(await app.all('patient')).toMatchObject([
      {
        dob: '1948-07-05',
        postcode: 'SY8 1AA',
        phone: '+447700900123',
        email: null,
        alertsAskedAt: null,
        historyReviewedAt: null,
        consentTreatment: false,
        consentTreatmentAt: null,
        consentMessaging: false,
      },
    ]);
    expect(screen.getByText('07700 900123')).toBeVisible();
    expect(screen.getByText('Not asked')).toBeVisible();
  });

  test('names each bad field and keeps the typing', async () => {
    const app = await startAdding({
      'First name': ' ',
      'Last name': 'x'.repeat(61),
      'Date of birth': '31/02/1951',
      Phone: '872345',
      'E-mail': 'sian@',
      Postcode: 'SY8',
    });
    await press('Other', 'checkbox');
    await press('Save patient');

    for (const problem of [
      'Enter a first name',
      'Use 60 characters or fewer',
      'There is no such date as 31/02/1951',
      /Enter a full phone number/,
      /Enter an e-mail address/,
      /Enter a UK postcode/,
      'Say what the alert is',
    ]) {
      expect(screen.getByText(problem)).toBeVisible();
    }
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('872345');
    expect(await app.all('patient')).toEqual([]);

    await fill('Other alert', 'Pacemaker');
    expect(screen.queryByText('Say what the alert is')).toBeNull();
  });

  test('takes alerts with detail, and consent from someone acting for them', async () => {
    const app = await startAdding();
    await press('None', 'checkbox');
    await press('Allergies', 'checkbox');
    await fill('Allergic to', 'Latex');
    await press('Diabetes', 'checkbox');
    await press('Allergies', 'checkbox');
    await press('Allergies', 'checkbox');
    await press('Consent to treatment', 'switch');
    await press('Someone acting for them', 'radio');
    await press('Save patient');
    expect(screen.getByText('Enter who acted for the patient')).toBeVisible();
    await fill('Their name and role', 'Ann Price, daughter');
    await press('Save patient');

    const [patient] = await app.all('patient');
    expect(patient).toMatchObject({
      alerts: ['diabetes', 'allergies'],
      consentTreatment: true,
      consentTreatmentBy: 'Ann Price, daughter',
      consentMessaging: false,
    });
    expect(patient.alertDetails).toEqual({ allergies: 'Latex' });
    expect(localDay(patient.consentTreatmentAt)).toBe(localDay(Date.now()));
  });

  test('a carer who gets the messages must be named and reachable', async () => {
    const app = await startAdding();
    await press('Add a carer or relative');
    await press('Gets the messages', 'switch');
    await press('Save patient');
    expect(screen.getByText(/Enter who gets the messages/)).toBeVisible();
    expect(screen.getByText(/or e-mail address for their/)).toBeVisible();

    await fill('Carer’s name', 'Ann Price');
    await fill('Carer’s e-mail', 'ann@example.com');
    await press('Save patient');
    expect(await app.all('patient')).toMatchObject([
      { carerEmail: 'ann@example.com', carerGetsMessages: true },
    ]);
  });

  test('a double tap adds them once', async () => {
    const app = await startAdding();
    const save = screen.getByRole('button', { name: 'Save patient' });
    fireEvent.press(save);
    fireEvent.press(save);
    await settle();
    expect(await app.all('patient')).toHaveLength(1);
  });

  test('asks before typing is dropped', async () => {
    await startAdding();
    await pressBack();
    await press('Keep editing');
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Siân');
  });
});

describe('a likely duplicate', () => {
  const seed = tx => tx.save('patient', aPatient({ gpName: 'Dr Rao' }));

  test('is pointed out before saving, and can be opened instead', async () => {
    const app = await startAdding({ 'First name': 'SIAN' }, { seed });
    await press('Save patient');
    expect(screen.getByText('Already a patient?')).toBeVisible();
    await press(/Siân O'Neill/);
    expect(screen.getByText('Dr Rao')).toBeVisible();
    expect(await app.all('patient')).toHaveLength(1);
  });

  test('can be saved as someone else', async () => {
    const app = await startAdding({}, { seed });
    await press('Save patient');
    await press('Save as a different person');
    expect(await app.all('patient')).toHaveLength(2);
  });
});

describe('editing a patient', () => {
  test('keeps what changed elsewhere while the form was open', async () => {
    const app = await startEditing();
    const { id } = app.seeded;
    await fill('GP name', 'Dr Rao');
    const meanwhile = {
      alerts: ['diabetes'],
      phone: '+447700900123',
      consentMessaging: true,
    };
    await app.act(savePatient, { id, ...meanwhile });
    await press('Save patient');
    expect(await app.get('patient', id)).toMatchObject({
      gpName: 'Dr Rao',
      ...meanwhile,
    });
  });

  test('clears a field, dates the history, and leaves other dates alone', async () => {
    const earlier = '2020-01-02T10:00:00.000Z';
    const kept = {
      alerts: ['Pacemaker'],
      alertsAskedAt: earlier,
      consentTreatment: true,
      consentTreatmentAt: earlier,
    };
    const app = await startEditing({ ...kept, phone: '07700 900123' });
    await fill('Phone', '');
    await fill('Medication', 'Metformin');
    await press('Save patient');

    const patient = await app.get('patient', app.seeded.id);
    expect(patient).toMatchObject({ ...kept, phone: null });
    expect(localDay(patient.historyReviewedAt)).toBe(localDay(Date.now()));
  });
});

inEachZone(() => {
  test('5 July 1948 is the same on a UTC server and a second phone', async () => {
    const app = await startAdding({ 'Date of birth': '5 July 1948' });
    await app.setOnline(false);
    await press('Save patient');
    expect(screen.getByText('Born 5 Jul 1948')).toBeVisible();
    const [{ id }] = await app.all('patient');

    setZone('UTC');
    await app.setOnline(true);
    await app.sync();

    setZone('Pacific/Auckland');
    const second = await signedInRuntime({ backend: app.backend });
    const saved = await second.store.act(savePatient, { id, gpName: 'Dr Rao' });
    await second.syncNow();
    await second.stop();
    expect(saved.dob).toBe('1948-07-05');

    await app.sync();
    expect(screen.getByText('Dr Rao')).toBeVisible();
    expect(screen.getByText('Born 5 Jul 1948')).toBeVisible();
  });

  test('a birth in 1938 can be typed or picked', async () => {
    const app = await startAdding({ 'Date of birth': '1.6.38' });
    expect(screen.getByText(/^1 Jun 1938, aged \d+$/)).toBeVisible();

    await press('Pick from a calendar');
    const [picker] = screen.UNSAFE_getAllByProps({ themeVariant: 'light' });
    expect(picker.props.minimumDate.getFullYear()).toBeLessThan(1938);
    act(() => picker.props.onValueChange({}, new Date(1938, 7, 2)));
    await press('Done');
    await press('Save patient');
    expect(await app.all('patient')).toMatchObject([{ dob: '1938-08-02' }]);
  });
});
