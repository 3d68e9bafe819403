import { ageOn } from '@footround/domain/patients/birthDate';
import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  formatVisitTimes,
  VISIT_STATUS,
} from '../../../components/appointments/visitWords.js';
import {
  Avatar,
  Card,
  Chip,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
  Text,
} from '../../../components/common/index.js';
import { useCramped } from '../../../hooks/useCramped.js';
import { useToday } from '../../../hooks/useNow.js';
import { layout, space } from '../../../styles/theme.js';
import {
  formatDay,
  formatDuration,
  formatLongDay,
} from '../../../utils/dates.js';
import { countOf, dotted } from '../../../utils/words.js';

function Fact({ icon, label, text }) {
  const cramped = useCramped();
  return text ? (
    <Row align="flex-start">
      {!cramped && <Icon name={icon} color="primary" style={styles.icon} />}
      <View style={layout.fill}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    </Row>
  ) : null;
}

const describeSeries = following =>
  following.length > 0 &&
  `${countOf(following.length, 'more visit')}, next on ${formatDay(following[0].start)}`;

export default function VisitSummary({ visit }) {
  const navigation = useNavigation();
  const today = useToday();
  const cramped = useCramped();
  const { patient, start } = visit;
  const status = VISIT_STATUS[visit.status];
  const name = fullName(patient);
  const day = `${formatLongDay(start)} ${new Date(start).getFullYear()}`;
  return (
    <Card flush stripe={status.tone}>
      <View style={styles.part}>
        <Row gap="xs" spread wrap>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {formatVisitTimes(visit)}
          </Text>
          <Chip {...status} />
        </Row>
        <Text color="secondary">
          {dotted(day, formatDuration(visit.durationMin))}
        </Text>
      </View>
      <Divider />
      <ListRow
        leading={!cramped && <Avatar name={name} />}
        title={name}
        subtitle={
          patient.archived
            ? 'Deleted patient'
            : `Aged ${ageOn(patient.dob, today)}`
        }
        onPress={() =>
          navigation.navigate('Patient', { patientId: patient.id })
        }
      >
        {patient.alerts.length > 0 && (
          <Row style={styles.alerts}>
            <Chip
              tone="warning"
              icon="alert"
              label={countOf(patient.alerts.length, 'medical alert')}
            />
          </Row>
        )}
      </ListRow>
      <Divider />
      <Column style={styles.part}>
        <Fact icon="map-marker-outline" label="Address" text={visit.address} />
        <Fact icon="key-outline" label="Access" text={patient.accessNotes} />
        <Fact icon="text-box-outline" label="Reason" text={visit.reason} />
        <Fact
          icon="repeat"
          label="Repeats"
          text={describeSeries(visit.following)}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { padding: space.lg },
  alerts: { marginTop: space.xs },
  icon: { marginTop: space.sm },
});
