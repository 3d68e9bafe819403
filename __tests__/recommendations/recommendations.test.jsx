import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { aRecommendation, aTreatment } from '../../test/builders.js';
import {
  openProfileTab,
  openVisit,
  seedVisit,
} from '../../test/messageSteps.js';
import { fill, press, pressBack, renderApp } from '../../test/renderApp.jsx';

const start = ({ recommendations = [], ...visit } = {}) =>
  renderApp({
    async seed(tx) {
      const { patient } = await seedVisit(tx, visit);
      await tx.saveAll('treatment', [
        aTreatment({ name: 'Callus care', advice: 'Cream nightly.' }),
        aTreatment({ name: 'Nail care', advice: 'File weekly.' }),
      ]);
      await tx.saveAll(
        'recommendation',
        recommendations.map(fields =>
          aRecommendation({ patientId: patient.id, ...fields }),
        ),
      );
    },
  });

async function openTab(options) {
  const app = await start(options);
  await openProfileTab('Recommendations');
  return app;
}

async function pickTreatment(position) {
  await press(/^From your catalogue/);
  const { onValueChange } = screen.UNSAFE_getByType(Picker).props;
  act(() => onValueChange(String(position), position));
  await press('Done');
}

test('a treatment brings its usual advice, never over typing, and can keep new advice', async () => {
  const app = await openTab();
  await press('Recommend treatment');
  await pickTreatment(1);
  expect(screen.getByDisplayValue('Cream nightly.')).toBeVisible();
  await pickTreatment(2);
  expect(screen.getByDisplayValue('File weekly.')).toBeVisible();
  await fill('Advice', 'Wear wider shoes.');
  await pickTreatment(1);
  await press('Keep as the usual advice', 'switch');
  await press('Save');

  const [callus, nail] = await app.all('treatment');
  expect(await app.all('recommendation')).toMatchObject([
    { title: 'Callus care', treatmentId: callus.id, advice: callus.advice },
  ]);
  expect([callus.advice, nail.advice]).toEqual([
    'Wear wider shoes.',
    'File weekly.',
  ]);
});

test('bad input is named and kept, and without consent it saves unshared', async () => {
  const app = await openTab({ patient: { consentMessaging: false } });
  await press('Recommend treatment');
  await press('Other', 'radio');
  await fill('Weeks apart', '0');
  await press('Save');
  expect(screen.getByText('Choose or type a treatment')).toBeVisible();
  expect(screen.getByText('Enter a whole number from 1 to 104')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save and share' })).toBeDisabled();
  expect(screen.getByText(/has not given consent/)).toBeVisible();

  await fill('Treatment', 'Insoles');
  await fill('Weeks apart', '26');
  await pressBack();
  await press('Keep editing');
  await press('Save');
  expect(await app.all('recommendation')).toMatchObject([
    { title: 'Insoles', frequencyWeeks: 26, sharedAt: null },
  ]);
  expect(screen.getByRole('button', { name: 'Share: Insoles' })).toBeDisabled();
});

test('it moves through its states, and once accepted can be booked', async () => {
  const app = await openTab({ recommendations: [{}] });
  const status = async () => (await app.all('recommendation'))[0].status;
  expect(screen.queryByRole('button', { name: /^Book:/ })).toBeNull();

  await press(/^Decline:/);
  expect(await status()).toBe('declined');
  await press(/^More for/);
  await press('Mark as suggested');
  await press(/^Accept:/);
  expect(await status()).toBe('accepted');
  await press(/^Book:/);
  await press('Book visit');
  expect((await app.all('appointment'))[1].reason).toBe('Verruca treatment');
  await press(/^Done:/);
  expect(await status()).toBe('done');
});

test('an edit keeps its status and site', async () => {
  const app = await openTab({ recommendations: [{ status: 'accepted' }] });
  await press(/^More for/);
  await press('Edit recommendation');
  expect(screen.getByRole('radio', { name: 'Left foot' })).toBeChecked();
  await fill('Product', 'Salicylic gel');
  await press('Save');
  expect(await app.all('recommendation')).toMatchObject([
    { status: 'accepted', site: 'Left foot, heel', product: 'Salicylic gel' },
  ]);
});

test('open ones show at the next visit, and in its note', async () => {
  await start({
    inDays: 0,
    patient: { consentTreatment: true },
    recommendations: [{}, { title: 'Insoles', status: 'declined' }],
  });
  await openVisit();
  expect(await screen.findByText('Verruca treatment')).toBeVisible();
  await press('Start visit');
  await screen.findByRole('button', { name: 'Sign & lock' });
  expect(await screen.findByText('Verruca treatment')).toBeVisible();
  expect(screen.queryByText('Insoles')).toBeNull();
});
