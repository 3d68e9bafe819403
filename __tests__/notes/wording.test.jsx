import { screen } from '@testing-library/react-native';
import { noteTemplates } from '../../src/store/notes/wording.js';
import { startNote } from '../../test/noteSteps.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

async function openWording() {
  const app = await renderApp();
  await press('Settings');
  await press(/Phrases and templates/);
  return () => app.read(noteTemplates);
}

test('phrases are edited from the note, and a second tap takes one out', async () => {
  await startNote();
  await press('Edit phrases for Plan');
  await fill('One phrase on each line', `Pad.\n${'x'.repeat(501)}`);
  await press('Save phrases');
  expect(
    screen.getByText('Phrase 2: Use 500 characters or fewer'),
  ).toBeVisible();

  await fill('One phrase on each line', 'Pad.\n\n Redress. \nPad.');
  await press('Save phrases');
  await press('Pad', 'checkbox');
  await press('Redress', 'checkbox');
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Pad. Redress.');
  await press('Pad', 'checkbox');
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Redress.');
});

test('a starter template can be reworded, and restored', async () => {
  const templates = await openWording();
  const [starter] = await templates();
  await press('Routine care');
  await fill('Plan', 'As before.');
  await press('Save template');
  expect(await templates()).toMatchObject([{ plan: 'As before.' }, {}, {}]);

  await press('Routine care');
  await press('Restore the starter wording');
  await press('Save template');
  expect((await templates())[0]).toEqual(starter);
});

test('a template of one’s own needs a name, and can be deleted', async () => {
  const templates = await openWording();
  await press('Add a template');
  await fill('Plan', 'Salicylic acid nightly.');
  await press('Save template');
  expect(screen.getByText('Enter a name')).toBeVisible();

  await fill('Name', 'Verruca');
  await press('Save template');
  expect((await templates())[3]).toMatchObject({
    name: 'Verruca',
    plan: 'Salicylic acid nightly.',
  });

  await press(/^Verruca/);
  await press('Delete template');
  await press('Delete');
  expect(await templates()).toHaveLength(3);
});
