import { localDay } from '@footround/domain/days';
import { fullName } from '@footround/domain/records/patient';
import {
  CHASE_AGAIN_DAYS,
  GROUP_TASKS,
  snoozeFor,
  VISIT_TASKS,
} from '@footround/domain/workflow/tasks';
import { defineQuery } from '../defineQuery.js';
import { TASK_TYPES, taskCount, taskItems } from './taskItems.js';

/** A line's count stops just past this, however long its list has grown. */
export const MOST_COUNTED = 20;

async function visitLines(db, limit) {
  const found = await Promise.all(
    VISIT_TASKS.map(task => taskItems(db, task, limit + 1)),
  );
  const lines = VISIT_TASKS.flatMap((task, index) =>
    found[index].slice(0, limit).map(item => ({ task, item })),
  );
  const more = found.some(items => items.length > limit);
  const patients = await db.byId(
    'patient',
    lines.map(({ item }) => item.patientId),
  );
  const named = line => ({
    ...line,
    name: fullName(patients[line.item.patientId]),
  });
  return { lines: lines.map(named), more };
}

const groupLines = db =>
  Promise.all(
    GROUP_TASKS.map(async task => ({
      task,
      count: await taskCount(db, task, MOST_COUNTED + 1),
    })),
  );

/**
 * To do's `lines`: up to `limit` of `{ task, item, name }` for each visit task,
 * with whether there are `more`, then `{ task, count }` for each group task.
 * Those are left out while the history is `partial`: old messages clear them.
 */
export const toDo = defineQuery(TASK_TYPES, async (db, { limit, partial }) => {
  const [{ lines, more }, groups] = await Promise.all([
    visitLines(db, limit),
    partial ? [] : groupLines(db),
  ]);
  return { lines: [...lines, ...groups.filter(line => line.count)], more };
});

/** Hides one `item` of a task, or all of them, for some `days` or else for good. */
export async function putOff(tx, { task, item, days }) {
  const today = localDay(tx.now());
  const items = item ? [item] : await taskItems(tx, task);
  await tx.saveAll(
    'snooze',
    items.map(each => snoozeFor(task, each, { today, days })),
  );
}

/** For a call made in place of a message. It clears the item for just as long. */
export const tickOff = (tx, { task, item }) =>
  putOff(tx, { task, item, days: task === 'chase' ? CHASE_AGAIN_DAYS : null });
