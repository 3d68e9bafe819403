import { aNote } from '../../../../test/builders.js';
import { at, mergeScene } from '../../../../test/mergeScene.js';

let scene;
beforeEach(async () => {
  scene = await mergeScene();
});
const draft = fields => aNote(scene.visit, fields);
const locked = fields => draft({ status: 'locked', ...fields });
const stored = () => scene.data('note', scene.visit.id);

test('locking needs S, O, A and P, and a finding counts as Objective', async () => {
  const refused = await scene.a.save('note', locked({ plan: ' ' }), 1);
  expect(refused.reason).toBe('Fill in Plan before locking');

  const footFindings = { left: { corns: ['Hard corn'] } };
  await scene.a.save('note', locked({ objective: '', footFindings }), 2);
  expect(stored()).toMatchObject({ status: 'locked', lockedAt: at(2) });
});

test.each([
  ['before', [0, 1]],
  ['after', [1, 0]],
])(
  'a lock beats a later draft that arrives %s it, and that text comes back',
  async (_when, order) => {
    const writes = [
      scene.b.write('note', draft({ plan: 'Refer to GP.' }), 30),
      scene.a.write('note', locked(), 5),
    ];
    for (const index of order) {
      await scene.send([writes[index]]);
    }
    await scene.send(writes);
    expect(stored()).toMatchObject(locked());
    expect(scene.conflicts()).toEqual([
      { kind: 'noteText', lost: { plan: 'Refer to GP.' } },
    ]);
  },
);

test.each([
  { plan: 'Changed.' },
  { treatmentsDone: ['Nail surgery'] },
  { footFindings: { right: { skin: 'Ulcer' } } },
  { status: 'draft' },
])('a locked note does not take %j', async change => {
  await scene.a.save('note', locked(), 1);
  const before = stored();
  const result = await scene.a.save('note', locked(change), 2);
  expect(result.status).toBe('superseded');
  expect(stored()).toEqual(before);
});

test('addenda are the union of both phones’', async () => {
  const first = { text: 'Left, not right.', at: at(2) };
  const second = { text: 'GP told.', at: at(3) };
  await scene.a.save('note', locked({ addenda: [second] }), 3);
  const result = await scene.b.save('note', locked({ addenda: [first] }), 2);
  expect(result.status).toBe('applied');
  expect(stored().addenda).toEqual([first, second]);
});

test('a locked note completes its visit for good, at the time that was signed', async () => {
  const { a, b, visit, data } = scene;
  await b.save('appointment', { ...visit, start: '2027-04-01T09:00:00Z' }, 20);
  await a.save('note', locked({ visitAt: visit.start }), 5);
  await b.save(
    'appointment',
    { ...visit, status: 'cancelled', cancelReason: 'Ill' },
    30,
  );
  expect(data('appointment', visit.id)).toMatchObject({
    status: 'completed',
    start: visit.start,
  });
});

describe('a discard', () => {
  test('removes the draft that the phone saw, and a restart survives its repeat', async () => {
    const { a, send, visit, data } = scene;
    await a.save('note', draft(), 1);
    const discard = a.write('note', visit, 2, {
      data: undefined,
      deleted: true,
    });
    await send([discard]);
    expect(stored()).toBeUndefined();
    expect(data('appointment', visit.id).noteId).toBeNull();

    await a.save('note', draft({ plan: 'Second try.' }), 3);
    await send([discard]);
    expect(stored().plan).toBe('Second try.');
  });

  test('leaves text that it never saw, whichever arrives first', async () => {
    const { a, b, visit } = scene;
    await a.remove('note', visit.id, 20);
    await b.save('note', draft({ plan: 'From the other phone.' }), 5);
    expect((await a.remove('note', visit.id, 30)).status).toBe('superseded');
    expect(stored().plan).toBe('From the other phone.');
  });

  test('cannot remove a locked note', async () => {
    const { a, visit } = scene;
    await a.save('note', locked(), 1);
    await a.remove('note', visit.id, 2);
    const bare = await a.remove('note', visit.id, 3, { origin: undefined });
    expect(bare.status).toBe('rejected');
    expect(stored().status).toBe('locked');
  });
});
