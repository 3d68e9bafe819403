import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { aNote } from '../../test/builders.js';
import { startNote } from '../../test/noteSteps.js';
import {
  fill,
  press,
  pressBack,
  settle,
  signedInRuntime,
  signInOnScreen,
} from '../../test/renderApp.jsx';

const TYPED = 'Heel sore since Sunday.';

afterEach(() => jest.clearAllMocks());

async function expectTextOnReturn() {
  await press('Continue note');
  expect(await screen.findByLabelText('Subjective')).toHaveDisplayValue(TYPED);
}

/** Fails every write to the phone's storage, until the result is called. */
function blockWrites({ keyValue, database }) {
  const [{ driver }] = database.files.values();
  const { execute } = driver;
  const { set } = keyValue;
  const full = () => Promise.reject(new Error('database or disk is full'));
  keyValue.set = full;
  driver.execute = (sql, params) =>
    sql.startsWith('BEGIN') ? full() : execute(sql, params);
  return () => {
    keyValue.set = set;
    driver.execute = execute;
  };
}

async function saveOnOtherPhone({ backend }, note) {
  const other = await signedInRuntime({ backend });
  await other.store.act(tx => tx.save('note', note));
  await other.syncNow();
  await other.stop();
}

test('type, and go straight back: the text is there, and is synced', async () => {
  const { app, visit } = await startNote();
  await fill('Subjective', TYPED);
  await pressBack();
  await app.sync();
  expect(app.account.data('note', visit.id).subjective).toBe(TYPED);
  expect(await app.runtime.drafts.ids()).toEqual([]);
  await expectTextOnReturn();
});

test('type, lose the sign-in, and sign in again: the text is there', async () => {
  const { app } = await startNote();
  await fill('Subjective', TYPED);
  app.backend.endSessions();
  await app.sync();
  await signInOnScreen(app);
  await expectTextOnReturn();
});

describe('a draft survives a killed app', () => {
  let intervals;
  beforeAll(() => {
    intervals = jest.spyOn(global, 'setInterval');
  });
  afterAll(() => intervals.mockRestore());

  test.each([
    [
      'after ten seconds',
      () => intervals.mock.calls.find(([, ms]) => ms === 10_000)[0](),
    ],
    [
      'after leaving the field',
      () => fireEvent(screen.getByLabelText('Subjective'), 'blur'),
    ],
  ])('%s', async (_when, autosave) => {
    const { app, visit, stored } = await startNote();
    await fill('Subjective', TYPED);
    await act(async () => autosave());
    expect(await screen.findByText(/^Saved \d\d:\d\d$/)).toBeVisible();
    expect(await stored()).toBeNull();

    await app.restart(blockWrites(app.device));

    await expectTextOnReturn();
    await app.sync();
    expect(app.account.data('note', visit.id).subjective).toBe(TYPED);
  });
});

test('leaving the app queues the draft', async () => {
  const { stored } = await startNote();
  await fill('Subjective', TYPED);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );
  await settle();
  expect((await stored()).subjective).toBe(TYPED);
});

test('a full disk is shown, and the text is not dropped without a question', async () => {
  const { app } = await startNote();
  await fill('Subjective', TYPED);
  const freeSpace = blockWrites(app.device);
  await press('Back');
  expect(screen.getAllByText(/out of storage/)[0]).toBeVisible();
  await press('Keep editing');
  expect(screen.getByText('Not saved')).toBeVisible();

  freeSpace();
  await press('Back');
  await expectTextOnReturn();
});

describe('when another phone locks the note', () => {
  async function expectOfferAsAddendum({ app, visit }) {
    await press('Add as an addendum');
    await press('Save addendum');
    await app.sync();
    expect(app.account.data('note', visit.id)).toMatchObject({
      subjective: 'No new concerns.',
      addenda: [{ text: `Subjective: ${TYPED}` }],
    });
    expect(app.account.all('conflict')).toMatchObject([{ resolved: true }]);
  }

  test('text still in the editor is offered as an addendum', async () => {
    const { app, visit } = await startNote();
    await fill('Subjective', TYPED);
    await press('Right foot, top');
    await saveOnOtherPhone(app, aNote(visit, { status: 'locked' }));
    await app.sync();
    await expectOfferAsAddendum({ app, visit });
  });

  test('so is a draft that waited offline', async () => {
    const { app, visit } = await startNote();
    await app.setOnline(false);
    await fill('Subjective', TYPED);
    await press('Back');
    await press('Continue note');
    await saveOnOtherPhone(app, aNote(visit, { status: 'locked' }));
    await app.setOnline(true);
    await expectOfferAsAddendum({ app, visit });
  });
});

test('another phone’s draft joins this one, and text that clashed can be put back', async () => {
  const { app, visit, stored } = await startNote();
  await fill('Subjective', TYPED);
  await saveOnOtherPhone(app, aNote(visit));
  await app.sync();
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue(
    'Review in six weeks.',
  );
  await press('Back');
  await expectTextOnReturn();

  await press('Add to this note');
  expect((await stored()).subjective).toBe(`${TYPED} No new concerns.`);
  expect(await app.all('conflict')).toMatchObject([{ resolved: true }]);
});
