import { USUAL_MOVES } from '@footround/domain/recommendations/status';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTask } from '../../hooks/useTask.js';
import {
  bookingFor,
  moveRecommendation,
} from '../../store/recommendations/recommendations.js';
import { useBooking } from '../appointments/useBooking.js';
import { Button, Row } from '../common/index.js';
import MessageButton from '../messages/MessageButton.jsx';
import { STATUSES } from './statuses.js';

/** What an open recommendation asks for next. */
export default function RecommendationActions({ recommendation }) {
  const { id, patientId, title, status } = recommendation;
  const runtime = useRuntime();
  const openBooking = useBooking();
  const move = useAction(moveRecommendation);
  const book = useTask(async () =>
    openBooking(await runtime.store.read(bookingFor, recommendation)),
  );

  const named = label => ({
    label,
    'aria-label': `${label}: ${title}`,
    variant: 'secondary',
    compact: true,
    style: styles.action,
  });

  return (
    <Row gap="sm" wrap>
      {status === 'accepted' && (
        <Button {...named('Book')} onPress={book.run} />
      )}
      {USUAL_MOVES[status].map(next => (
        <Button
          key={next}
          {...named(STATUSES[next].move)}
          onPress={() => move.run({ id, status: next })}
        />
      ))}
      <View style={styles.action}>
        <MessageButton
          {...named('Share')}
          icon={null}
          about={{
            patientId,
            template: 'recommendation',
            recommendationId: id,
          }}
          unexplained
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
