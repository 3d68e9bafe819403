import {
  alertsAsked,
  alertsOf,
  describeAlert,
  FOOT_RISKS,
} from '@footround/domain/patients/alerts';
import { formatDate } from '../../utils/dates.js';
import { Chip, Notice, Row, Text } from '../common/index.js';

const RISK_TONES = {
  low: 'good',
  moderate: 'warning',
  high: 'danger',
  active: 'danger',
};

function FootRisk({ risk }) {
  const { summary } = FOOT_RISKS.find(({ value }) => value === risk);
  return <Chip icon="foot-print" label={summary} tone={RISK_TONES[risk]} />;
}

function AlertChips({ patient }) {
  const alerts = alertsOf(patient);
  const asked = alertsAsked(patient);
  if (asked && !alerts.length && !patient.footRisk) {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {!asked && <Chip icon="help-circle-outline" label="Alerts: Not asked" />}
      {alerts.map(each => (
        <Chip
          key={each.alert}
          icon="alert"
          tone="warning"
          label={describeAlert(each)}
        />
      ))}
      {patient.footRisk && <FootRisk risk={patient.footRisk} />}
    </Row>
  );
}

function AlertPanel({ patient }) {
  const alerts = alertsOf(patient);
  return (
    <Notice tone={alerts.length ? 'warning' : 'neutral'} title="Medical alerts">
      {alerts.map(each => (
        <Text key={each.alert}>{describeAlert(each)}</Text>
      ))}
      {!alerts.length && (
        <Text>
          {alertsAsked(patient)
            ? `None, asked ${formatDate(patient.alertsAskedAt)}`
            : 'Not asked'}
        </Text>
      )}
      {patient.footRisk && (
        <Row>
          <FootRisk risk={patient.footRisk} />
        </Row>
      )}
    </Notice>
  );
}

/** A patient's medical alerts and foot risk: a panel, or chips if `compact`. */
export default function PatientAlerts({ patient, compact }) {
  return compact ? (
    <AlertChips patient={patient} />
  ) : (
    <AlertPanel patient={patient} />
  );
}
