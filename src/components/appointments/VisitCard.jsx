import { clashMessage, holdsSlot } from '@footround/domain/diary/clashes';
import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { layout, space } from '../../styles/theme.js';
import { dotted } from '../../utils/words.js';
import { Avatar, Card, Chip, Row, Tappable, Text } from '../common/index.js';
import PatientAlerts from '../patients/PatientAlerts.jsx';
import StartButton from './StartButton.jsx';
import { formatVisitTimes, VISIT_STATUS } from './visitWords.js';

/**
 * A `visit` from visitsOnDay, which opens its Appointment. If `startable`, one
 * that is still to do has Start or Continue under it.
 */
function VisitCard({ visit, startable = true }) {
  const navigation = useNavigation();
  const cramped = useCramped();
  const { id, patient, district, reason, clash } = visit;
  const status = VISIT_STATUS[visit.status];
  const name = fullName(patient);
  return (
    <Card
      flush
      stripe={clash ? 'danger' : status.tone}
      role="group"
      aria-label={name}
    >
      <Tappable
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: id })
        }
        style={styles.body}
      >
        <Row align="flex-start">
          {!cramped && <Avatar name={name} tone={status.tone} />}
          <View style={layout.fill}>
            <Row gap="xs" spread wrap>
              <Text variant="label" color="secondary">
                {formatVisitTimes(visit)}
              </Text>
              <Chip {...status} />
            </Row>
            <Text variant="heading">{name}</Text>
            <Text variant="small" color="secondary" numberOfLines={2}>
              {dotted(district, reason)}
            </Text>
          </View>
        </Row>
        {clash && (
          <Row>
            <Chip
              tone="danger"
              icon="alert-circle"
              label={clashMessage(clash)}
            />
          </Row>
        )}
        {holdsSlot(visit) && <PatientAlerts patient={patient} compact />}
      </Tappable>
      {startable && holdsSlot(visit) && (
        <StartButton
          visit={visit}
          variant="secondary"
          compact
          style={styles.start}
        />
      )}
    </Card>
  );
}

export default memo(VisitCard);

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg, paddingBottom: space.md },
  start: { marginHorizontal: space.lg, marginBottom: space.lg },
});
