import { fireEvent, screen } from '@testing-library/react-native';
import { readyMessage } from '../../src/store/messages/readyMessages.js';
import { seedVisit } from '../../test/messageSteps.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

let app;

beforeEach(async () => {
  app = await renderApp({ seed: tx => seedVisit(tx) });
  await press('Settings');
  await press(/Message templates/);
  await press(/^Reminder/);
});

test('a placeholder goes in at the caret, is previewed, and words the next message', async () => {
  await fill('Wording', 'See you at. Bye');
  fireEvent(screen.getByLabelText('Wording'), 'selectionChange', {
    nativeEvent: { selection: { start: 10, end: 10 } },
  });
  await press('Insert {time}');
  await press('Insert {name}');
  expect(screen.getByText('See you at 10:00 Jean. Bye')).toBeVisible();
  await press('Save');

  const { patientId, id: appointmentId } = app.seeded.visit;
  const about = { patientId, appointmentId, template: 'reminder' };
  const { body } = await app.read(readyMessage, about);
  expect(body).toBe('See you at 10:00 Siân. Bye');
});

test('a placeholder that it cannot fill is refused, and the typing stays', async () => {
  await fill('Wording', 'Pay {amount due}');
  await press('Save');
  expect(screen.getByText(/\{amount due\} is not a placeholder/)).toBeVisible();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Pay {amount due}')).toBeVisible();
  expect(await app.all('messageTemplate')).toEqual([]);
});

test('the standard wording can be brought back, and edited again', async () => {
  async function saveAndReopen() {
    await press('Save');
    await app.sync();
    await press(/^Reminder/);
    return app.all('messageTemplate');
  }
  await fill('Wording', 'First');
  expect(await saveAndReopen()).toMatchObject([{ body: 'First' }]);
  await press('Use the standard wording');
  expect(await saveAndReopen()).toEqual([]);
  await fill('Wording', 'Second');
  expect(await saveAndReopen()).toMatchObject([{ body: 'Second' }]);
});
