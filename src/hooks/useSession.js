import { useSelector } from 'react-redux';

export const useSession = () => useSelector(state => state.session);

/** The practitioner's record. Never null past Practice Setup. */
export const usePractice = () => useSelector(state => state.session.practice);

/** One value from the state of sync, such as `sync => sync.online`. */
export const useSyncStatus = select => useSelector(state => select(state.sync));

/** True while the first download is still delivering older records. */
export const useIsHistoryPartial = () =>
  useSyncStatus(sync => sync.ready && !sync.lastSyncedAt);
