import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Row,
  Text,
} from '../../../components/common/index.js';

/** Something that sync could not settle. `actions` are its ways out, as Button props. */
export default function ProblemCard({
  tone,
  title,
  subject,
  actions,
  children,
}) {
  return (
    <Card stripe={tone}>
      <Column gap="none">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subject ? (
          <Text variant="label" color="secondary">
            {subject}
          </Text>
        ) : null}
      </Column>
      {children}
      <Row gap="sm" wrap>
        {actions.filter(Boolean).map(action => (
          <Button
            key={action.label}
            variant="secondary"
            compact
            accessibilityHint={subject}
            style={styles.action}
            {...action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
