import { localDay } from '@footround/domain/days';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/useNow.js';
import { formatTime } from '../../../utils/dates.js';
import { ChoiceChip, Row } from '../../common/index.js';
import { formatStart } from '../visitWords.js';

/** The free starts nearest to a planned `visit` that clashes, a tap each. */
export default function NearestTimes({ visit, onPick, children }) {
  const today = useToday();
  const { nearest } = visit.check;
  const sameDay = start => localDay(start) === localDay(visit.start);
  const starts = [
    ...nearest.filter(sameDay),
    ...nearest.filter(start => !sameDay(start)),
  ];
  const labelOf = start =>
    sameDay(start) ? formatTime(start) : formatStart(start, today);
  return (
    <Row gap="sm" wrap style={styles.chips}>
      {starts.map(start => (
        <ChoiceChip
          key={start}
          label={labelOf(start)}
          aria-label={`Move to ${labelOf(start)}`}
          onPress={() => onPick(start)}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
