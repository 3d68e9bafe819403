import { backToBooked, cancelVisit } from '../../src/store/diary/actions.js';
import { putOff } from '../../src/store/workflow/toDo.js';
import { aPatient, aRecommendation } from '../../test/builders.js';
import { inEachZone } from '../../test/timeZones.js';
import { day, workflowScene } from '../../test/workflowScene.js';

async function dueBackScene(options) {
  const scene = await workflowScene(options);
  return {
    ...scene,
    isToDo: async () => (await scene.tasks()).includes('dueBack'),
    listed: async view =>
      (await scene.districts(view)).flatMap(district => district.items),
  };
}

inEachZone(() => {
  test('a patient falls due on the day that their recall interval is up', async () => {
    const { seen, goTo, isToDo, listed } = await dueBackScene({
      patient: { recallWeeks: 8 },
    });
    await seen(0);
    await seen(-56);
    goTo(55, '23:59');
    expect(await isToDo()).toBe(false);
    goTo(56, '00:00');
    expect(await isToDo()).toBe(true);
    expect(await listed()).toMatchObject([{ dueOn: day(56), weeks: 8 }]);
  });
});

test('a booking clears them, and cancelling it or undoing a start does not', async () => {
  const { seen, visit, act, isToDo } = await dueBackScene();
  expect(await isToDo()).toBe(false);
  await seen(-42);
  const { id } = await visit(20);
  expect(await isToDo()).toBe(false);
  await act(cancelVisit, { id, reason: 'Away' });
  expect(await isToDo()).toBe(true);

  const started = await visit(-1, { status: 'in_progress' });
  expect(await isToDo()).toBe(false);
  await act(backToBooked, started.id);
  expect(await isToDo()).toBe(true);
});

test('an open recommendation or a shorter interval brings the day forward', async () => {
  const { patient, seen, save, listed } = await dueBackScene();
  await seen(-14);
  const advise = frequencyWeeks =>
    save(
      'recommendation',
      aRecommendation({ patientId: patient.id, frequencyWeeks }),
    );
  await advise(26);
  expect(await listed()).toEqual([]);
  const { id } = await advise(2);
  expect(await listed()).toMatchObject([
    { weeks: 2, reason: 'Verruca treatment' },
  ]);
  await save('recommendation', { id, status: 'declined' });
  expect(await listed()).toEqual([]);
  await save('patient', { id: patient.id, recallWeeks: 1 });
  expect(await listed()).toMatchObject([{ weeks: 1, reason: null }]);
});

test('a message clears To do for two weeks, and they stay on the list', async () => {
  const { seen, message, goTo, isToDo, listed } = await dueBackScene();
  await seen(-42);
  const { sentAt } = await message('dueBack');
  goTo(13);
  expect(await isToDo()).toBe(false);
  expect(await listed()).toMatchObject([{ messagedAt: sentAt }]);
  goTo(14);
  expect(await isToDo()).toBe(true);
});

test('a dismissal lasts until they have been seen again', async () => {
  const { seen, act, goTo, isToDo, listed } = await dueBackScene();
  await seen(-42);
  await act(putOff, { task: 'dueBack', days: 7 });
  expect(await listed()).toMatchObject([{ putOffUntil: day(7) }]);
  await act(putOff, { task: 'dueBack', item: (await listed())[0] });
  expect(await listed()).toEqual([]);
  await seen(0);
  goTo(42);
  expect(await isToDo()).toBe(true);
});

test('after six months they move from To do to the lapsed list', async () => {
  const { seen, isToDo, listed } = await dueBackScene();
  await seen(-42 - 184);
  expect(await isToDo()).toBe(false);
  expect(await listed()).toEqual([]);
  expect(await listed({ lapsed: true })).toHaveLength(1);
});

test('they are grouped by district, in postcode order', async () => {
  const { seen, save, districts } = await dueBackScene();
  for (const postcode of ['SY10 7AA', 'SY8 1AA', 'HR6 8AA', 'SY8 2BB']) {
    const { id } = await save('patient', aPatient({ postcode }));
    await seen(-50, { patientId: id });
  }
  const sizes = (await districts()).map(
    each => `${each.district} ${each.items.length}`,
  );
  expect(sizes).toEqual(['HR6 1', 'SY8 2', 'SY10 1']);
});
