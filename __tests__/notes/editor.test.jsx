import { LIMITS } from '@footround/domain/limits';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import SectionText from '../../src/screens/notes/components/SectionText.jsx';
import { formatDate } from '../../src/utils/dates.js';
import {
  daysAgo,
  FELT,
  fillSections,
  signAndLock,
  startNote,
} from '../../test/noteSteps.js';
import { fill, press, settle } from '../../test/renderApp.jsx';

const LAST_VISIT = {
  subjective: 'Sore little toe.',
  footFindings: {
    right: { corns: ['5th toe dorsum: Hard'], pulses: FELT },
    left: { nails: ['Long'], sensation: ['1st met head: 10 g not felt'] },
  },
};
const LAST_DATE = formatDate(daysAgo(42));

describe('Copy last visit', () => {
  test('locks a routine note in seven taps, counting Start', async () => {
    const { stored, care } = await startNote({ earlier: [LAST_VISIT] });
    await press('Copy last visit');
    await press('No new concerns', 'checkbox');
    await press('Confirm for today');
    await press('All four pulses felt', 'checkbox');
    await press('Sign & lock');
    await press('Lock note');

    const note = await stored();
    expect(note).toMatchObject({
      status: 'locked',
      subjective: 'No new concerns.',
      objective: '',
      assessment: 'Routine care needed.',
      plan: 'Review in six weeks.',
      treatmentsDone: [care.id],
      footFindings: {
        right: { corns: ['5th toe dorsum: Hard'], pulses: FELT },
        left: { nails: ['Long'], pulses: FELT },
      },
    });
    expect(note.footFindings.left.sensation).toBeUndefined();
  });

  test('dates what it brings, and keeps unconfirmed findings out of the record', async () => {
    const { stored } = await startNote({ earlier: [LAST_VISIT] });
    await press('Copy last visit');
    expect(screen.getAllByText(`From ${LAST_DATE}`)).toHaveLength(3);
    expect(screen.getByText(`Last tested ${LAST_DATE}`)).toBeVisible();
    expect(
      screen.getByText(`Last tested ${LAST_DATE}: not all normal`),
    ).toBeVisible();

    await fillSections(['Subjective']);
    await press('Sign & lock');
    expect(screen.getByText('Fill in Objective before locking')).toBeVisible();

    await fillSections(['Objective']);
    await press('Sign & lock');
    expect(
      screen.getByText(/copied findings were not confirmed/),
    ).toBeVisible();
    await press('Lock note');
    expect(JSON.stringify(await stored())).not.toMatch(/Hard|Long|Felt/);
  });

  test('shows the addenda, and passes over a note entered in error', async () => {
    const at = daysAgo(1);
    await startNote({
      earlier: [
        {
          plan: 'Someone else’s.',
          addenda: [{ text: 'Wrong patient.', at, enteredInError: true }],
        },
        { ...LAST_VISIT, addenda: [{ text: 'Left, not right.', at }] },
      ],
    });
    await press('Last note');
    expect(screen.getByText('Sore little toe.')).toBeVisible();
    expect(screen.getByText('Left, not right.')).toBeVisible();
    await press('Close');

    await press('Copy last visit');
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue(
      'Review in six weeks.',
    );
    expect(screen.getByText('Left, not right.')).toBeVisible();
  });
});

describe('foot findings', () => {
  test.each([
    ['Right foot, top', 'right', 50],
    ['Left foot, top', 'left', 176],
  ])('a tap by the big toenail on “%s” marks it', async (view, side, x) => {
    const { stored } = await startNote();
    await press(view);
    const map = screen.getByTestId('foot-map', { includeHiddenElements: true });
    fireEvent.press(map, { nativeEvent: { locationX: x, locationY: 20 } });
    await settle();
    await press('Nails: Involuted', 'checkbox');
    await press('Done');
    await press('Done');
    await press('Back');
    expect((await stored()).footFindings).toEqual({
      left: {},
      right: {},
      [side]: { nails: ['1st nail: Involuted'] },
    });
  });

  test('the checklist does it all without the diagram', async () => {
    await startNote();
    await press('Right foot, sole');
    await press('Left', 'tab');
    expect(screen.getAllByText('Not assessed')).toHaveLength(6);
    await press('Callus: Heavy', 'checkbox');
    await press(/Where\?/);
    await press('Heel', 'checkbox');
    await press('Done');
    await press('Posterior tibial: Not felt', 'checkbox');
    await press('Pulses: Felt at the other sites');
    await fill('Anything else on the left foot', 'Bunion.');
    await press('Done');

    for (const line of [
      'Callus: Heavy (heel)',
      'Pulses: Not felt (posterior tibial); Felt (dorsalis pedis)',
      'Other: Bunion.',
      'Not assessed: nails, skin, corns, sensation',
      'Not assessed: nails, skin, callus, corns, pulses, sensation',
    ]) {
      expect(screen.getByText(line)).toBeVisible();
    }
    expect(
      screen.queryByRole('checkbox', { name: 'All four pulses felt' }),
    ).toBeNull();
  });
});

test('a template adds to what is written, and its prompts need answers', async () => {
  await startNote();
  await fill('Plan', 'Ring the daughter.');
  await press('Template');
  await press(/New patient/);
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue(
    /^Ring the daughter\.\sCare agreed:/,
  );

  await press('Sign & lock');
  expect(screen.getAllByRole('alert')).toHaveLength(3);
});

test('foot risk is the patient’s, and shows with the alerts', async () => {
  const { app, visit } = await startNote({
    patient: {
      alerts: ['allergies'],
      alertDetails: { allergies: 'latex' },
      medication: 'Metformin',
    },
  });
  await press('High', 'radio');
  expect((await app.get('patient', visit.patientId)).footRisk).toBe('high');
  await press('Allergies: latex · High foot risk');
  expect(screen.getByText('Metformin')).toBeVisible();
});

test('prompts that were skipped are named before the note is locked', async () => {
  await startNote();
  await fillSections();
  await fill(
    'Objective',
    'Deformity: \nColour: pink\nFootwear:\nSlippers.\nSkin breaks:',
  );
  await press('Sign & lock');
  expect(
    screen.getByText('Left unanswered: Deformity; Skin breaks.'),
  ).toBeVisible();
});

test('a history is taken mid-visit, and the note is as it was left', async () => {
  const { app, visit } = await startNote();
  await fill('Subjective', 'Sore heel.');
  await press('Alerts: Not asked');
  await press('Edit their details');
  await fill(/^Medication/, 'Warfarin');
  await press('Save patient');
  expect((await app.get('patient', visit.patientId)).medication).toBe(
    'Warfarin',
  );
  expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('Sore heel.');
});

test('a treatment keeps the name that it was signed with', async () => {
  const { stored } = await startNote();
  await fillSections();
  await press('Routine foot care', 'checkbox');
  await signAndLock();
  expect((await stored()).treatmentNames).toEqual(['Routine foot care']);
});

test('text over the limit says by how much, and is still there after leaving', async () => {
  await startNote();
  const text = 'a'.repeat(LIMITS.noteText + 2);
  await fill('Plan', text);
  expect(screen.getByText('Plan is 2 characters too long')).toBeVisible();
  await press('Back');
  await press('Continue note');
  expect(await screen.findByLabelText('Plan')).toHaveDisplayValue(text);
});

test('Sign & lock is out of reach while the keyboard is up', async () => {
  await startNote();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(screen.queryByRole('button', { name: 'Sign & lock' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Finish typing' })).toBeVisible();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByRole('button', { name: 'Sign & lock' })).toBeVisible();
});

test('a keystroke redraws only its own field', async () => {
  await startNote({ earlier: [LAST_VISIT] });
  await fill('Subjective', 'Sor');
  await settle();
  const propsUnder = root => root.findAll(() => true).map(each => each.props);
  const before = new Set(propsUnder(screen.UNSAFE_root));

  fireEvent.changeText(screen.getByLabelText('Subjective'), 'Sore');

  const redrawn = root =>
    propsUnder(root).filter(props => !before.has(props)).length;
  const [field] = screen.UNSAFE_getAllByType(SectionText);
  expect(redrawn(field)).toBeGreaterThan(0);
  expect(redrawn(screen.UNSAFE_root)).toBe(redrawn(field));
});
