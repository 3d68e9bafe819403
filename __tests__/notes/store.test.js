import fc from 'fast-check';
import { createDrafts } from '../../src/store/drafts.js';
import {
  addAddendum,
  lockNote,
  saveDraft,
} from '../../src/store/notes/actions.js';
import {
  openDraftSession,
  queueLeftoverDrafts,
} from '../../src/store/notes/draftSession.js';
import {
  lostTexts,
  patientNotes,
  visitNote,
} from '../../src/store/notes/notes.js';
import { anAppointment, aNote } from '../../test/builders.js';
import { queryPlan } from '../../test/queryPlan.js';
import { memoryStorage } from '../../test/standIns/memoryDevice.js';
import { storeScene } from '../../test/storeScene.js';

async function visitScene() {
  const store = await storeScene();
  const drafts = createDrafts({
    keyValue: memoryStorage(),
    databaseName: 'test',
    key: 'ab'.repeat(32),
  });
  const visitAt = start =>
    store.save(
      'appointment',
      anAppointment({
        patientId: store.patient.id,
        status: 'in_progress',
        start,
      }),
    );
  const visit = await visitAt('2027-03-16T10:00:00Z');
  return {
    store,
    drafts,
    visit,
    visitAt,
    open: () => openDraftSession({ store, drafts }, visit),
    stored: () => store.get('note', visit.id),
  };
}

const typing = text => draft => ({ plan: draft.plan + text });

test('no keystroke is lost, however saves and typing interleave', async () => {
  const step = fc.constantFrom('type', 'autosave', 'queue', 'tick', 'settle');
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 40, size: 'max' }),
      async steps => {
        const { store, drafts, open, stored } = await visitScene();
        const session = await open();
        let typed = '';
        const moves = {
          ...session,
          type(index) {
            // Replacing text is what could be taken for another phone's edit.
            typed = `Version ${index}.`;
            session.change(() => ({ plan: typed }));
          },
          tick: () => stored(),
          settle: () => new Promise(setImmediate),
        };
        for (const [index, name] of ['type', ...steps].entries()) {
          const work = moves[name](index);
          if (name === 'tick' || name === 'settle') {
            await work;
          }
          expect(session.state().draft.plan).toBe(typed);
        }
        await session.close();
        expect((await stored()).plan).toBe(typed);
        expect(await drafts.ids()).toEqual([]);
        expect(await store.all('conflict')).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});

test.each([
  { treatmentsDone: ['Nail surgery'] },
  { footFindings: { right: { skin: ['Ulcer'] } } },
  { plan: 'Changed.' },
])(
  'a locked note does not take %j, which is offered back instead',
  async edits => {
    const { store, visit, stored } = await visitScene();
    const { id } = await store.save('note', aNote(visit));
    const locked = await store.act(lockNote, id);

    await expect(store.save('note', { id, ...edits })).rejects.toThrow(
      'This note is locked',
    );
    await expect(store.act(lockNote, id)).rejects.toThrow(
      'already been locked',
    );
    await store.act(saveDraft, { id, edits, bases: {} });

    expect(await stored()).toEqual(locked);
    expect(await store.read(lostTexts, id)).toMatchObject([{ fields: edits }]);
  },
);

test('an autosave that finds its note locked at start-up is offered back', async () => {
  const { store, drafts, visit, open } = await visitScene();
  const session = await open();
  session.change(typing('Refer to GP.'));
  await session.autosave();
  await store.save('note', aNote(visit, { status: 'locked' }));

  await queueLeftoverDrafts({ store, drafts });

  expect(await store.read(lostTexts, visit.id)).toMatchObject([
    { fields: { plan: 'Refer to GP.' } },
  ]);
  expect(await drafts.ids()).toEqual([]);
});

test('opening a note and leaving it writes nothing', async () => {
  const { drafts, open, stored } = await visitScene();
  await (await open()).close();
  expect(await stored()).toBeNull();
  expect(await drafts.ids()).toEqual([]);
});

test('a draft takes no addendum', async () => {
  const { store, visit } = await visitScene();
  await expect(
    store.act(addAddendum, { noteId: visit.id, text: 'More.' }),
  ).rejects.toThrow('Only a locked note');
});

test('a visit entered after the fact looks back from its own date', async () => {
  const { store, visit, visitAt } = await visitScene();
  const lockedOn = async (day, fields) =>
    store.save(
      'note',
      aNote(await visitAt(`${day}T10:00:00Z`), { status: 'locked', ...fields }),
    );
  await lockedOn('2026-06-01', {
    footFindings: { left: { sensation: 'Intact' } },
  });
  const before = await lockedOn('2027-02-02');
  await lockedOn('2027-04-27', { footFindings: { left: { pulses: true } } });

  expect(await store.read(visitNote, visit.id)).toMatchObject({
    lastNote: { id: before.id },
    lastTested: { pulses: null, sensation: { at: '2026-06-01T10:00:00.000Z' } },
  });
});

test('no read goes through all of the visits, notes or conflicts', async () => {
  const { store, visit } = await visitScene();
  const plan = await queryPlan(store.driver, async () => {
    await store.read(visitNote, visit.id);
    await store.read(patientNotes, { patientId: visit.patientId, limit: 8 });
    await store.read(lostTexts, visit.id);
  });
  expect(plan).toMatch(/SEARCH appointments .*\(patientId=\? AND start<\?\)/);
  expect(plan).toMatch(/notes_with_sensation/);
  expect(plan).not.toMatch(/SCAN (appointments|notes|conflicts)/);
});

test.each([[[true, false]], [[false, true]]])(
  'of two notes for one time, the one that is not in error is the last note: %j',
  async inError => {
    const { store, visit, visitAt } = await visitScene();
    const at = '2027-02-02T10:00:00.000Z';
    for (const enteredInError of inError) {
      await store.save(
        'note',
        aNote(await visitAt(at), {
          status: 'locked',
          footFindings: { left: { pulses: 'Felt' } },
          addenda: [{ text: 'Checked.', at, enteredInError }],
        }),
      );
    }
    expect(await store.read(visitNote, visit.id)).toMatchObject({
      lastNote: { addenda: [{ enteredInError: false }] },
      lastTested: { pulses: { at } },
    });
  },
);
