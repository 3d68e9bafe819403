import { screen } from '@testing-library/react-native';
import {
  fillSections,
  openNotesOf,
  signAndLock,
  startNote,
} from '../../test/noteSteps.js';
import { press } from '../../test/renderApp.jsx';

test('acceptance check 4: with no Plan the lock is refused, and Plan is highlighted', async () => {
  const { app, visit, stored } = await startNote();
  await fillSections(['Subjective', 'Objective', 'Assessment']);

  await press('Sign & lock');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Fill in Plan before locking',
  );
  expect(screen.getByLabelText('Plan')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Assessment')).toHaveProp('aria-invalid', false);
  await press('Back');
  expect(await stored()).toMatchObject({ status: 'draft' });
  expect((await app.get('appointment', visit.id)).status).toBe('in_progress');
});

test('acceptance check 5: locking completes the visit, and leaves only Add addendum', async () => {
  const { app, visit, stored } = await startNote();
  await fillSections();

  await signAndLock();

  expect(await stored()).toMatchObject({
    status: 'locked',
    plan: 'Plan as written.',
    signedBy: 'Meera Shah',
    lockedAt: expect.any(String),
    visitAt: visit.start,
  });
  expect((await app.get('appointment', visit.id)).status).toBe('completed');

  await press('Back');
  await openNotesOf();
  await press(/Locked/);
  expect(screen.getByText('Plan as written.')).toBeVisible();
  expect(screen.getByText(/^Meera Shah · /)).toBeVisible();
  expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(['Back', 'Alerts: Not asked', 'Add addendum']);
});
