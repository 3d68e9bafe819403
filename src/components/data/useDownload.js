import { useRuntime } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { sendUnsentWork } from '../../sync/unsentWork.js';
import { countRecords } from '../../utils/recordNames.js';

const leftOutQuestion = unsent => ({
  title: 'Some work has not synced',
  body: `The file will leave out your changes to ${unsent
    .map(({ type, count }) => countRecords(type, count))
    .join(', ')}. Sync status, in Settings, shows what is holding them up.`,
  confirmLabel: 'Download anyway',
});

/** A task that syncs, then has the browser save a file. See `createDownload`. */
export function useDownload() {
  const runtime = useRuntime();
  const sheets = useSheets();
  const online = useSyncStatus(sync => sync.online);

  return useTask(async request => {
    if (!online) {
      throw new Error(
        'Downloading needs a signal. Try again when you have one.',
      );
    }
    const unsent = await sendUnsentWork(runtime);
    if (!unsent.length || (await sheets.confirm(leftOutQuestion(unsent)))) {
      const { url } = await runtime.backend.createDownload(request);
      await runtime.device.sharing.openUrl(url);
    }
  });
}
