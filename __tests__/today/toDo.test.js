import { instantAt } from '@footround/domain/diary/times';
import { markNoShow, moveVisit } from '../../src/store/diary/actions.js';
import { markNotSent } from '../../src/store/messages/log.js';
import { putOff, tickOff, toDo } from '../../src/store/workflow/toDo.js';
import { aPayment } from '../../test/builders.js';
import { queryPlan } from '../../test/queryPlan.js';
import { inEachZone } from '../../test/timeZones.js';
import { day, workflowScene } from '../../test/workflowScene.js';

test('a note is listed until it is locked, then its visit until it is invoiced', async () => {
  const { visit, lock, invoice, save, lines, tasks } = await workflowScene();
  const started = await visit(-1, { status: 'in_progress' });
  expect(await lines()).toMatchObject([
    { task: 'note', name: "Siân O'Neill", item: { id: started.id } },
  ]);

  await lock(started);
  expect(await tasks()).toEqual(['uninvoiced']);
  const { id } = await invoice({ appointmentId: started.id, status: 'draft' });
  expect(await tasks()).toEqual(['uninvoiced']);
  await save('invoice', { id, status: 'issued', issuedAt: day(0) });
  expect(await tasks()).toEqual(['send']);
  await save('invoice', { id, status: 'void', voidReason: 'Wrong price' });
  expect(await tasks()).toEqual(['uninvoiced']);
});

test('a visit never started is listed from half an hour after its end', async () => {
  const { visit, goTo, act, tasks } = await workflowScene();
  const { id } = await visit(0);
  goTo(0, '11:14');
  expect(await tasks()).toEqual([]);
  goTo(0, '11:15');
  expect(await tasks()).toEqual(['unstarted']);
  await act(markNoShow, id);
  expect(await tasks()).toEqual([]);
});

test('an invoice is listed until it is sent or paid, and again if marked not sent', async () => {
  const { invoice, message, act, save, tasks } = await workflowScene();
  const { id: invoiceId } = await invoice();
  const { id } = await message('invoice', { invoiceId });
  expect(await tasks()).toEqual([]);
  await act(markNotSent, { id });
  await save('payment', aPayment({ invoiceId, amountMinor: 2000 }));
  expect(await tasks()).toEqual(['send']);
  await save('payment', aPayment({ invoiceId, amountMinor: 3500 }));
  expect(await tasks()).toEqual([]);
});

inEachZone(() => {
  test('an overdue invoice comes back a week after each message or call', async () => {
    const { invoice, message, act, goTo, tasks } = await workflowScene();
    const item = await invoice();
    await message('invoice', { invoiceId: item.id });
    goTo(14, '23:59');
    expect(await tasks()).toEqual([]);
    goTo(15, '00:00');
    expect(await tasks()).toEqual(['chase']);

    await message('overdue', { invoiceId: item.id });
    goTo(21, '23:59');
    expect(await tasks()).toEqual([]);
    goTo(22, '00:00');
    expect(await tasks()).toEqual(['chase']);

    await act(tickOff, { task: 'chase', item });
    expect(await tasks()).toEqual([]);
    goTo(29);
    expect(await tasks()).toEqual(['chase']);
  });

  test('only tomorrow’s booked visits need a reminder, and another if moved', async () => {
    const { visit, message, act, lines } = await workflowScene();
    await visit(2, { start: instantAt(day(2), '00:00') });
    await visit(1, { status: 'cancelled', cancelReason: 'Unwell' });
    const { id, start } = await visit(1, { start: instantAt(day(1), '23:00') });
    await message('confirmation', { appointmentId: id, visitAt: start });
    expect(await lines()).toEqual([{ task: 'remind', count: 1 }]);

    await message('reminder', { appointmentId: id, visitAt: start });
    expect(await lines()).toEqual([]);
    await act(moveVisit, { id, start: instantAt(day(1), '14:00') });
    expect(await lines()).toEqual([{ task: 'remind', count: 1 }]);
  });
});

test('a line that is put off comes back on its day, and a dismissed one never', async () => {
  const { visit, act, goTo, tasks } = await workflowScene();
  const item = await visit(-1);
  await act(putOff, { task: 'unstarted', item, days: 7 });
  goTo(6);
  expect(await tasks()).toEqual([]);
  goTo(7);
  expect(await tasks()).toEqual(['unstarted']);
  await act(putOff, { task: 'unstarted', item });
  goTo(700);
  expect(await tasks()).toEqual([]);
});

test('dismissing a group hides only that task, for those in it now', async () => {
  const { invoice, act, goTo, lines } = await workflowScene();
  await invoice();
  await invoice();
  await act(putOff, { task: 'send' });
  await invoice();
  expect(await lines()).toEqual([{ task: 'send', count: 1 }]);
  goTo(15);
  expect(await lines()).toEqual([{ task: 'chase', count: 3 }]);
});

test('a dismissed reminder returns if the visit moves to a later day', async () => {
  const { visit, act, goTo, tasks } = await workflowScene();
  const { id } = await visit(1);
  await act(putOff, { task: 'remind' });
  expect(await tasks()).toEqual([]);
  await act(moveVisit, { id, start: instantAt(day(2), '10:00') });
  goTo(1);
  expect(await tasks()).toEqual(['remind']);
});

test('a deleted patient leaves To do', async () => {
  const { patient, visit, seen, save, tasks } = await workflowScene();
  await seen(-60);
  await visit(-50, { status: 'in_progress' });
  await visit(-2);
  expect(await tasks()).toEqual(['note', 'unstarted', 'uninvoiced', 'dueBack']);
  await save('patient', { id: patient.id, archived: true });
  expect(await tasks()).toEqual([]);
  await visit(1);
  expect(await tasks()).toEqual([]);
});

test('a backlog is read a page at a time, the oldest first', async () => {
  const { visit, read } = await workflowScene();
  const [, oldest] = [await visit(-1), await visit(-9)];
  expect(await read(toDo, { limit: 1 })).toMatchObject({
    lines: [{ item: { id: oldest.id } }],
    more: true,
  });
});

test('nobody is listed for a message until the history has arrived', async () => {
  const { visit, invoice, read } = await workflowScene();
  await visit(-1);
  await invoice();
  const { lines } = await read(toDo, { limit: 3, partial: true });
  expect(lines).toMatchObject([{ task: 'unstarted' }]);
});

test('To do reads only the indexes of unfinished work', async () => {
  const { driver, lines } = await workflowScene();
  const plan = await queryPlan(driver, lines);
  expect(plan).not.toMatch(
    /SCAN (?!json_each|.subquery|.*_in_progress|.*_uninvoiced)|_by_start|_by_time/,
  );
});
