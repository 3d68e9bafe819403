import { peopleToCall } from '@footround/domain/patients/contacts';
import { StyleSheet } from 'react-native';
import { useOpenMaps } from '../../../components/appointments/useOpenMaps.js';
import { Button, Row } from '../../../components/common/index.js';
import useCallPatient from '../../../components/patients/useCallPatient.jsx';

export function CallButton({ patient, ...button }) {
  const call = useCallPatient();
  return (
    peopleToCall(patient).length > 0 && (
      <Button
        variant="secondary"
        icon="phone-outline"
        label="Call"
        onPress={() => call(patient)}
        style={styles.button}
        {...button}
      />
    )
  );
}

export default function ContactButtons({ visit }) {
  const openMaps = useOpenMaps();
  return (
    <Row gap="sm" wrap>
      <Button
        variant="secondary"
        compact
        icon="navigation-variant-outline"
        label="Navigate"
        onPress={() => openMaps(visit.address)}
        style={styles.button}
      />
      {/* A no-show has Call in its footer. */}
      {visit.status !== 'no_show' && (
        <CallButton patient={visit.patient} compact />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
