import { messageFor } from '@footround/domain/workflow/tasks';
import { defineQuery } from '../defineQuery.js';
import { readyMessages } from '../messages/readyMessages.js';
import { TASK_TYPES, taskCount, taskItems } from './taskItems.js';

// Those past this move up as the first are dealt with.
const MOST_READ = 60;

/**
 * The `count` of messages that a task has left, and the first of them as `steps`:
 * each a ready message with its `item`, and its `invoice` if it is about one.
 */
export const messageRound = defineQuery(
  [...TASK_TYPES, ...readyMessages.types],
  async (db, task) => {
    const items = await taskItems(db, task, MOST_READ);
    const abouts = items.map(item => messageFor(task, item));
    const messages = await readyMessages(db, abouts);
    const invoices = await db.byId(
      'invoice',
      abouts.flatMap(about => about.invoiceId ?? []),
    );
    return {
      count: await taskCount(db, task),
      steps: items.map((item, index) => ({
        ...messages[index],
        item,
        invoice: invoices[item.id] ?? null,
      })),
    };
  },
);
