import { defineQuery } from '../defineQuery.js';
import { openConflicts } from './conflicts.js';
import { queuedByType, refusedWrites } from './queue.js';
import { treatments } from './treatments.js';

// The rest move up as these are dealt with.
const MOST_SHOWN = 30;

// Every change, made here or pulled, touches 'outbox'.
export const syncReport = defineQuery(['outbox'], async db => ({
  conflicts: await openConflicts(db, MOST_SHOWN),
  refused: await refusedWrites(db, MOST_SHOWN),
  waiting: await queuedByType(db),
  catalogue: await treatments(db, { withArchived: true }),
}));
