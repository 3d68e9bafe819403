import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatStart } from '../../../components/appointments/visitWords.js';
import {
  Button,
  Column,
  ListGroup,
  ListRow,
  Loaded,
  Row,
  SectionTitle,
} from '../../../components/common/index.js';
import { MOST_COUNTED } from '../../../store/workflow/toDo.js';
import { space } from '../../../styles/theme.js';
import { dotted } from '../../../utils/words.js';
import { TASKS } from '../taskWords.js';
import PutOffButton from './PutOffButton.jsx';

function Line({ line, today }) {
  const navigation = useNavigation();
  const { task, item, name, count } = line;
  const { title, icon, tone, summary, opens } = TASKS[task];
  const subtitle = item
    ? dotted(name, formatStart(item.at, today))
    : summary(count > MOST_COUNTED ? `Over ${MOST_COUNTED}` : count);
  return (
    <Row gap="none" style={styles.line}>
      <ListRow
        {...{ title, subtitle, icon, tone }}
        aria-label={`${title}, ${subtitle}`}
        trailing={null}
        style={styles.opener}
        onPress={() => navigation.navigate(...opens(line))}
      />
      <PutOffButton task={task} item={item} what={subtitle} />
    </Row>
  );
}

/** Shows the result of useToDo. */
export default function ToDoList({ toDo, today }) {
  const navigation = useNavigation();
  // Until their latest visits arrive, patients seem to be long overdue.
  const offersDueBack =
    !toDo.partial && toDo.data?.lines.every(line => line.task !== 'dueBack');
  return (
    <Column gap="sm" role="group" aria-label="To do">
      <SectionTitle title="To do" />
      <Loaded query={toDo}>
        {({ lines, more }) => (
          <ListGroup>
            {lines.map(line => (
              <Line
                key={`${line.task}:${line.item?.id}`}
                line={line}
                today={today}
              />
            ))}
            {more && (
              <Button
                variant="quiet"
                compact
                label="Show more"
                onPress={toDo.showMore}
              />
            )}
            {toDo.partial && (
              <ListRow
                icon="cloud-download-outline"
                tone="neutral"
                title="Your history is still arriving"
                subtitle="Who to message or book will show once it is here."
              />
            )}
            {!lines.length && !toDo.partial && (
              <ListRow
                icon="check-all"
                tone="good"
                title="Nothing to do"
                subtitle="Notes, invoices and reminders that need you will show here."
              />
            )}
          </ListGroup>
        )}
      </Loaded>
      {offersDueBack && (
        <Button
          variant="quiet"
          compact
          icon={TASKS.dueBack.icon}
          label="See who is due back"
          onPress={() => navigation.navigate('DueBack')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingRight: space.xs },
  opener: { flex: 1, paddingRight: 0 },
});
