import {
  alertsAsked,
  alertsOf,
  describeAlert,
  footRiskOf,
} from '@footround/domain/patients/alerts';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import {
  colors,
  layout,
  radius,
  space,
  TARGET,
  tones,
} from '../../styles/theme.js';
import { formatDate } from '../../utils/dates.js';
import { Button, Chip, Column, Icon, Row, Text } from '../common/index.js';
import AlertsSheet from './AlertsSheet.jsx';

const RISK_TONES = {
  low: 'good',
  moderate: 'warning',
  high: 'danger',
  active: 'danger',
};

function FootRisk({ patient, style }) {
  const risk = footRiskOf(patient);
  return (
    risk && (
      <Chip
        icon="foot-print"
        label={risk.summary}
        tone={RISK_TONES[risk.value]}
        style={style}
      />
    )
  );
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
      <FootRisk patient={patient} />
    </Row>
  );
}

function AlertPanel({ patient }) {
  const cramped = useCramped();
  const sheets = useSheets();
  const edit = useTask(() => sheets.open(AlertsSheet, { patient }));
  const alerts = alertsOf(patient);
  const asked = alertsAsked(patient);
  const { ink, tint } = alerts.length ? tones.warning : tones.neutral;
  const quietIcon = asked ? 'check-circle-outline' : 'help-circle-outline';
  const button = (
    <Button
      label={asked ? 'Change' : 'Ask now'}
      aria-label={asked ? 'Change alerts' : 'Ask now about alerts'}
      variant="quiet"
      compact
      onPress={edit.run}
    />
  );
  return (
    <View style={[styles.panel, { backgroundColor: tint }]}>
      <Row gap="sm" style={[styles.heading, cramped && styles.lowered]}>
        <Icon name={alerts.length ? 'alert' : quietIcon} color={ink} />
        <Text role="heading" variant="strong" color={ink} style={layout.fill}>
          Medical alerts
        </Text>
        {!cramped && button}
      </Row>
      <Column gap="xs" align="flex-start" style={styles.lines}>
        {alerts.map(({ alert, label, detail }) => (
          <Text key={alert}>
            <Text variant="strong">{label}</Text>
            {detail ? `: ${detail}` : null}
          </Text>
        ))}
        {!alerts.length && (
          <Text>
            {asked
              ? `None, asked ${formatDate(patient.alertsAskedAt)}`
              : 'Not asked'}
          </Text>
        )}
        <FootRisk patient={patient} style={styles.risk} />
      </Column>
      {cramped && button}
    </View>
  );
}

/** A patient's medical alerts and foot risk: a panel that can change them, or chips if `compact`. */
export default function PatientAlerts({ patient, compact }) {
  return compact ? (
    <AlertChips patient={patient} />
  ) : (
    <AlertPanel patient={patient} />
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.md,
    borderRadius: radius.card,
  },
  heading: { minHeight: TARGET },
  lowered: { marginTop: space.sm },
  lines: { paddingRight: space.md },
  risk: { marginTop: space.xs, backgroundColor: colors.card },
});
