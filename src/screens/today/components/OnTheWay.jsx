import { likelyMinutesLate } from '@footround/domain/workflow/nextVisit';
import { StyleSheet, View } from 'react-native';
import { useOpenMaps } from '../../../components/appointments/useOpenMaps.js';
import { Button, Row } from '../../../components/common/index.js';
import ConsentNotice from '../../../components/messages/ConsentNotice.jsx';
import MessageButton from '../../../components/messages/MessageButton.jsx';
import CallButton from '../../../components/patients/CallButton.jsx';
import { space } from '../../../styles/theme.js';

export default function OnTheWay({ visit, now }) {
  const openMaps = useOpenMaps();
  const { id: appointmentId, patientId, patient, address } = visit;
  return (
    <>
      <Row gap="sm" align="stretch" wrap>
        <Button
          variant="secondary"
          compact
          icon="navigation-variant-outline"
          label="Navigate"
          style={styles.tile}
          onPress={() => openMaps(address)}
        />
        <CallButton patient={patient} compact style={styles.tile} />
        <View style={styles.grow}>
          <MessageButton
            compact
            unexplained
            icon="clock-fast"
            label="Running late"
            style={styles.tile}
            about={{
              patientId,
              appointmentId,
              template: 'runningLate',
              minutesLate: likelyMinutesLate(visit, now),
            }}
          />
        </View>
      </Row>
      <ConsentNotice patientId={patientId} />
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: space.sm,
  },
});
