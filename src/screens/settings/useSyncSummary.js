import { needALook, useAttentionCount } from '../../hooks/useAttentionCount.js';
import { useToday } from '../../hooks/useNow.js';
import { useSyncStatus } from '../../hooks/useSession.js';
import { formatRelativeDay, formatTime } from '../../utils/dates.js';
import { countOf } from '../../utils/words.js';

function standingOf({ online, phase, failure, queue, progress }, toLookAt) {
  if (!online) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      title: 'No signal',
      detail:
        'Carry on working. Your changes are safe on this phone, and are sent when the signal returns.',
    };
  }
  if (failure) {
    const paused = phase === 'paused';
    return {
      tone: paused ? 'danger' : 'warning',
      icon: 'sync-alert',
      title: paused ? 'Couldn’t sync' : 'Trying again',
      detail: `${failure} Your changes are safe on this phone.`,
    };
  }
  if (toLookAt) {
    return {
      tone: 'warning',
      icon: 'alert-outline',
      title: needALook(toLookAt),
    };
  }
  if (queue.waiting) {
    return {
      tone: 'info',
      icon: 'sync',
      title: `Sending ${countOf(queue.waiting, 'change')}`,
    };
  }
  return progress === null
    ? { tone: 'good', icon: 'cloud-check-outline', title: 'Up to date' }
    : { tone: 'info', icon: 'cloud-download-outline', title: 'Downloading' };
}

/** Where sync stands, as `{ tone, icon, title, detail?, lastSynced }`. */
export function useSyncSummary() {
  const sync = useSyncStatus(all => all);
  const today = useToday();
  const at = sync.lastSyncedAt;
  return {
    ...standingOf(sync, useAttentionCount()),
    lastSynced: at
      ? `Last synced: ${formatRelativeDay(at, today)}, ${formatTime(at)}`
      : 'The first sync has not finished yet',
  };
}
