import { StyleSheet } from 'react-native';
import { useOpenMaps } from '../../../components/appointments/useOpenMaps.js';
import { Button, Row } from '../../../components/common/index.js';
import CallButton from '../../../components/patients/CallButton.jsx';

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
