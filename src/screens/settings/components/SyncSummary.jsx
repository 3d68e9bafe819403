import {
  Card,
  Column,
  IconBox,
  Row,
  Text,
} from '../../../components/common/index.js';
import { useCramped } from '../../../hooks/useCramped.js';
import { useSyncSummary } from '../useSyncSummary.js';

export default function SyncSummary() {
  const { tone, icon, title, detail, lastSynced } = useSyncSummary();
  const cramped = useCramped();
  return (
    <Card>
      <Row>
        {!cramped && <IconBox icon={icon} tone={tone} size={52} round />}
        <Column gap="none" fill aria-live="polite">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {lastSynced}
          </Text>
        </Column>
      </Row>
      {detail && <Text color="secondary">{detail}</Text>}
    </Card>
  );
}
