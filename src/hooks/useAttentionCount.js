import { openConflictCount } from '../store/practice/conflicts.js';
import { countOf } from '../utils/words.js';
import { useQuery } from './useQuery.js';
import { useSyncStatus } from './useSession.js';

/** How many refused writes and open conflicts wait on the Sync status screen. */
export function useAttentionCount() {
  const refused = useSyncStatus(sync => sync.queue.refused);
  return refused + (useQuery(openConflictCount).data ?? 0);
}

export const needALook = count =>
  `${countOf(count, 'change needs', 'changes need')} a look`;
