import { holdsSlot } from '@footround/domain/diary/clashes';
import { StyleSheet } from 'react-native';
import StartButton from '../../../components/appointments/StartButton.jsx';
import { Button, Row } from '../../../components/common/index.js';
import CallButton from '../../../components/patients/CallButton.jsx';
import { useVisitLinks } from './useVisitLinks.js';

/** The obvious next step for a visit in each status. */
export default function MainAction({ visit }) {
  const { invoice, rebook } = useVisitLinks(visit);
  if (holdsSlot(visit)) {
    return <StartButton visit={visit} />;
  }
  if (visit.status === 'completed') {
    return <Button {...invoice} />;
  }
  return (
    <Row gap="sm" wrap>
      {visit.status === 'no_show' && <CallButton patient={visit.patient} />}
      <Button
        {...rebook}
        disabled={visit.patient.archived}
        style={styles.rebook}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ rebook: { flexGrow: 2 } });
