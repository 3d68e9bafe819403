import {
  Button,
  ListGroup,
  ListRow,
  Loaded,
  Screen,
  SectionTitle,
} from '../../components/common/index.js';
import { useAttentionCount } from '../../hooks/useAttentionCount.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSession.js';
import { useTask } from '../../hooks/useTask.js';
import { syncReport } from '../../store/practice/syncReport.js';
import { countRecords } from '../../utils/recordNames.js';
import Conflicts from './components/Conflicts.jsx';
import RefusalCard from './components/RefusalCard.jsx';
import SyncSummary from './components/SyncSummary.jsx';

export default function SyncStatusScreen() {
  const runtime = useRuntime();
  const online = useSyncStatus(sync => sync.online);
  const toLookAt = useAttentionCount();
  const report = useQuery(syncReport);
  const sync = useTask(runtime.syncNow);

  return (
    <Screen
      title="Sync status"
      footer={
        <Button
          label="Sync now"
          icon="sync"
          disabled={!online}
          busy={sync.busy}
          onPress={sync.run}
        />
      }
    >
      <SyncSummary />
      <Loaded query={report} count={1}>
        {({ conflicts, refused, waiting, catalogue }) => {
          const shown = conflicts.length + refused.length;
          return (
            <>
              <Conflicts key={conflicts.length} {...{ conflicts, catalogue }} />
              {refused.length > 0 && (
                <SectionTitle title="Refused by the server" />
              )}
              {refused.map(write => (
                <RefusalCard key={`${write.type}/${write.id}`} write={write} />
              ))}
              {toLookAt > shown && (
                <SectionTitle title={`${toLookAt - shown} more after these`} />
              )}
              <ListGroup title="Waiting to send">
                {waiting.map(({ type, count }) => (
                  <ListRow
                    key={type}
                    icon="tray-arrow-up"
                    tone="neutral"
                    title={countRecords(type, count)}
                  />
                ))}
              </ListGroup>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
