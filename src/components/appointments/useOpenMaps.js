import { mapsLink } from '@footround/domain/diary/places';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTask } from '../../hooks/useTask.js';

/** `openMaps(address)` shows an address in the phone's maps app. */
export function useOpenMaps() {
  const { sharing } = useRuntime().device;
  return useTask(address =>
    sharing.openUrl(mapsLink(address, sharing.platform)),
  ).run;
}
