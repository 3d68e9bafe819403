import { fullName } from '@footround/domain/records/patient';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import StartButton from '../../../components/appointments/StartButton.jsx';
import { IconButton, Row } from '../../../components/common/index.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { radius } from '../../../styles/theme.js';
import { formatTime } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';

/** Keeps Start under the thumb however tall the next visit's card is, beside the `add` button. */
export default function StartBar({ visit, add }) {
  // The wrap-up's last button is about here, and must not start the next visit.
  const ready = useAfterDoubleTap(useIsFocused());
  return (
    <Row gap="sm" align="stretch">
      <StartButton
        visit={visit}
        detail={dotted(formatTime(visit.start), fullName(visit.patient))}
        ready={ready}
        fill
      />
      <IconButton icon="plus" tone="info" style={styles.add} {...add} />
    </Row>
  );
}

const styles = StyleSheet.create({
  add: { width: 56, borderRadius: radius.control },
});
