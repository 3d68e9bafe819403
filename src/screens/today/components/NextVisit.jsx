import { fullName } from '@footround/domain/records/patient';
import { minutesUntil } from '@footround/domain/workflow/nextVisit';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatVisitTimes,
  VISIT_STATUS,
} from '../../../components/appointments/visitWords.js';
import {
  Avatar,
  Card,
  Chip,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
} from '../../../components/common/index.js';
import PatientAlerts from '../../../components/patients/PatientAlerts.jsx';
import { useCramped } from '../../../hooks/useCramped.js';
import {
  colors,
  layout,
  radius,
  shadows,
  space,
} from '../../../styles/theme.js';
import { formatDuration } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';
import OnTheWay from './OnTheWay.jsx';

function timingOf(visit, now) {
  const minutes = minutesUntil(visit, now);
  if (minutes < 0) {
    return { label: `${formatDuration(-minutes)} late`, tone: 'danger' };
  }
  const label = minutes ? `In ${formatDuration(minutes)}` : 'Now';
  return { label, tone: 'info' };
}

function Fact({ icon, label, text }) {
  const cramped = useCramped();
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      gap="sm"
      align="flex-start"
    >
      {!cramped && <Icon name={icon} size={20} color="secondary" />}
      <Text variant="label" style={layout.fill}>
        {text}
      </Text>
    </Row>
  );
}

/** All that is needed on the way to a `visit` and at its door. */
function NextVisit({ visit, now }) {
  const navigation = useNavigation();
  const cramped = useCramped();
  const { id: appointmentId, patient, address, reason, status } = visit;
  const name = fullName(patient);
  const booked = status === 'booked';
  const title = booked ? 'Next visit' : 'Current visit';
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="xs" spread wrap>
        <Text role="heading" variant="overline" color="primary">
          {dotted(booked ? 'Next' : 'Now', formatVisitTimes(visit))}
        </Text>
        <Chip
          icon="clock-outline"
          {...(booked ? timingOf(visit, now) : VISIT_STATUS[status])}
        />
      </Row>
      <Row>
        {!cramped && <Avatar name={name} size={48} />}
        <Column gap="none" fill>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          {reason ? (
            <Text variant="small" color="secondary">
              {reason}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="chevron-right"
          label="Open this visit"
          color="muted"
          style={styles.open}
          onPress={() => navigation.navigate('Appointment', { appointmentId })}
        />
      </Row>
      <PatientAlerts patient={patient} compact />
      <Column gap="sm" style={styles.door}>
        <Fact icon="map-marker-outline" label="Address" text={address} />
        {patient.accessNotes ? (
          <Fact
            icon="key-outline"
            label="Access notes"
            text={patient.accessNotes}
          />
        ) : null}
      </Column>
      {booked && <OnTheWay visit={visit} now={now} />}
    </Card>
  );
}

export default memo(NextVisit);

const styles = StyleSheet.create({
  card: { ...shadows.raised, borderRadius: radius.feature },
  open: { marginHorizontal: -space.md },
  door: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
});
