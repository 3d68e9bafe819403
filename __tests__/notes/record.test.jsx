import { fireEvent, screen } from '@testing-library/react-native';
import { lockNote } from '../../src/store/notes/actions.js';
import { formatDate } from '../../src/utils/dates.js';
import { anAppointment, aNote, aPatient } from '../../test/builders.js';
import { choosePatient } from '../../test/diarySteps.js';
import { daysAgo, openNotesOf, seedLockedNote } from '../../test/noteSteps.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

const CORN = { right: { corns: ['Heel: Seed'] } };

async function seedPatient(tx, notes, details) {
  const { id } = await tx.save('patient', aPatient(details));
  for (const [index, fields] of notes.entries()) {
    await seedLockedNote(tx, id, daysAgo(index + 1), fields);
  }
}

async function openNotes(notes) {
  const app = await renderApp({ seed: tx => seedPatient(tx, notes) });
  await openNotesOf();
  return app;
}

test('an addendum needs words, is stamped, and shows wherever the note does', async () => {
  const app = await openNotes([{ footFindings: CORN }]);
  await press(/Locked/);
  await press('Add addendum');
  await press('Save addendum');
  expect(screen.getByText('Write the addendum')).toBeVisible();

  await fill('Addendum', 'Left, not right.');
  await press('Save addendum');
  expect(await app.all('note')).toMatchObject([
    { addenda: [{ text: 'Left, not right.', at: expect.any(String) }] },
  ]);
  expect(screen.getByText(/^Addendum · .*\d\d:\d\d$/)).toBeVisible();
  await press('Back');
  expect(screen.getByText('Left, not right.')).toBeVisible();
  await press('Foot history', 'radio');
  expect(screen.getByText('Left, not right.')).toBeVisible();
});

test('a note entered in error is kept, but leaves the foot history', async () => {
  await openNotes([{ footFindings: CORN }]);
  await press(/Locked/);
  await press('Add addendum');
  await fill('Addendum', 'Wrong patient.');
  await press('The note was entered in error', 'switch');
  await press('Save addendum');
  expect(screen.getByText('Entered in error')).toBeVisible();
  expect(screen.getByText('Corns: Seed (heel)')).toBeVisible();

  await press('Back');
  await press('Foot history', 'radio');
  expect(screen.getByText('No foot history yet')).toBeVisible();
});

test('the foot history goes back to the first visit, and tells gone from not assessed', async () => {
  const cleared = { footFindings: { right: { corns: ['None'] } } };
  await openNotes([...Array(9).fill({}), cleared, { footFindings: CORN }]);
  await press('Foot history', 'radio');
  const earlier = { name: 'Earlier visits', disabled: false };
  while (screen.queryByRole('button', earlier)) {
    await press(earlier.name);
  }
  const [a, b, c] = [9, 10, 11].map(days => formatDate(daysAgo(days)));
  expect(screen.getByLabelText(/^Corns, Seed \(heel\)/)).toHaveAccessibleName(
    new RegExp(`${a}: Not assessed. ${b}: Not noted. ${c}: Found$`),
  );
});

test('open one patient’s notes, then another’s: nothing of the first shows', async () => {
  await renderApp({
    async seed(tx) {
      await seedPatient(tx, [{ assessment: 'Her verruca.' }]);
      await seedPatient(tx, [{ assessment: 'His corn.' }], {
        firstName: 'Tom',
        lastName: 'Bevan',
      });
    },
  });
  await openNotesOf();
  await press(/Her verruca/);
  await press('Back');
  await press('Back');

  const hers = () =>
    screen.queryByText(/Her verruca/, { includeHiddenElements: true });
  for (const [role, name] of [
    ['button', /Tom Bevan/],
    ['tab', 'Notes'],
    ['button', /His corn/],
  ]) {
    fireEvent.press(await screen.findByRole(role, { name }));
    expect(hers()).toBeNull();
  }
  expect(await screen.findByText('Signed and locked')).toBeVisible();
  expect(hers()).toBeNull();
});

test('a note entered in error leads to a fresh visit at the same time', async () => {
  const at = daysAgo(1);
  const app = await openNotes([
    { addenda: [{ text: 'Her husband’s feet.', at, enteredInError: true }] },
  ]);
  await press(/Entered in error/);
  await press('Enter the visit again');
  await choosePatient('Siân');
  await press('Book visit');
  expect(
    await screen.findByRole('button', { name: 'Start visit' }),
  ).toBeVisible();
  expect(await app.all('appointment')).toMatchObject([
    { start: at },
    { start: at },
  ]);
});

test('a locked note keeps the foot risk that it was signed with', async () => {
  await renderApp({
    async seed(tx) {
      const { id } = await tx.save('patient', aPatient({ footRisk: 'low' }));
      const visit = await tx.save(
        'appointment',
        anAppointment({ patientId: id }),
      );
      await tx.save('note', aNote(visit));
      await lockNote(tx, visit.id);
      await tx.save('patient', { id, footRisk: 'high' });
    },
  });
  await openNotesOf();
  await press(/Locked/);
  expect(screen.getByText('Foot risk when signed: Low')).toBeVisible();
});
