import {
  alertsAsked,
  alertsOf,
  describeAlert,
  footRiskOf,
} from '@footround/domain/patients/alerts';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Tappable, Text } from '../../../components/common/index.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { layout, radius, space, tones } from '../../../styles/theme.js';
import { dotted } from '../../../utils/words.js';
import HealthSheet from './HealthSheet.jsx';

const LINES = 3;
const TEXT_SCALE = 1.2;
// In points: what the gutters and icons take, and an average letter.
const MARGINS = 96;
const LETTER = 7;

// These bear on what may be used on the skin, and on cutting it.
const NEED_DETAIL = ['allergies', 'anticoagulants', 'other'];

// Details give way, the least needed first, before any alert goes out of sight.
const WORDINGS = [
  describeAlert,
  each => (NEED_DETAIL.includes(each.alert) ? describeAlert(each) : each.label),
  each => each.label,
];

function summaryOf(patient, lettersThatFit) {
  const alerts = alertsOf(patient);
  const risk = footRiskOf(patient);
  if (!alerts.length) {
    const asked = alertsAsked(patient);
    return dotted(asked ? 'No alerts' : 'Alerts: Not asked', risk?.summary);
  }
  const summaries = WORDINGS.map(word =>
    dotted(...alerts.map(word), risk?.summary),
  );
  return (
    summaries.find(each => each.length <= lettersThatFit) ?? summaries.pop()
  );
}

/** Alerts and foot risk in a few lines at most, since they never scroll away. */
export default function AlertStrip({ patient }) {
  const sheets = useSheets();
  const { width, fontScale } = useWindowDimensions();
  const letter = LETTER * Math.min(fontScale, TEXT_SCALE);
  const warns =
    patient.alerts.length > 0 || (patient.footRisk ?? 'low') !== 'low';
  const { ink, tint, icon } = tones[warns ? 'warning' : 'neutral'];
  return (
    <Tappable
      aria-label={summaryOf(patient, Infinity)}
      accessibilityHint="Shows alerts, medical history and medication"
      style={[styles.strip, { backgroundColor: tint }]}
      onPress={() => sheets.open(HealthSheet, { patientId: patient.id })}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text
        variant="caption"
        color={ink}
        numberOfLines={LINES}
        maxFontSizeMultiplier={TEXT_SCALE}
        style={layout.fill}
      >
        {summaryOf(patient, (LINES * (width - MARGINS)) / letter)}
      </Text>
      <Icon name="chevron-right" size={20} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.xs,
    paddingLeft: space.sm,
    borderRadius: radius.control,
  },
});
