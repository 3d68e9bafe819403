import {
  Avatar,
  Card,
  Column,
  Row,
  Text,
} from '../../../components/common/index.js';
import { useCramped } from '../../../hooks/useCramped.js';
import { useSession } from '../../../hooks/useSession.js';

export default function AccountCard() {
  const { practice, account } = useSession();
  const cramped = useCramped();
  return (
    <Card>
      <Row>
        {!cramped && <Avatar name={practice.displayName} size={56} />}
        <Column gap="none" fill>
          <Text variant="heading">{practice.displayName}</Text>
          <Text variant="label" color="secondary">
            {practice.practiceName}
          </Text>
          <Text variant="small" color="muted">
            {account.email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
