import { clashMessage } from '@footround/domain/diary/clashes';
import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  formatVisitTimes,
  VISIT_STATUS,
} from '../../../components/appointments/visitWords.js';
import { Icon, Row, Tappable, Text } from '../../../components/common/index.js';
import { layout, space, tones } from '../../../styles/theme.js';
import { formatDay, formatTime } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';
import { GRID_TEXT_SCALE } from './views.js';

const CLASH = { label: 'Clash', tone: 'danger' };

const MARKS = {
  in_progress: 'play',
  completed: 'check',
  no_show: 'account-off-outline',
};

const Line = props => (
  <Text numberOfLines={1} maxFontSizeMultiplier={GRID_TEXT_SCALE} {...props} />
);

function NarrowFace({ visit, ink }) {
  const mark = visit.clash ? 'alert-circle' : MARKS[visit.status];
  return (
    <>
      <Line variant="caption" maxFontSizeMultiplier={1.2}>
        {visit.patient.lastName}
      </Line>
      {mark ? (
        <Icon name={mark} size={14} color={ink} />
      ) : (
        <Line variant="caption" color={ink} maxFontSizeMultiplier={1.2}>
          {visit.district}
        </Line>
      )}
    </>
  );
}

function WideFace({ visit, status, ink, shared }) {
  const flagged = visit.clash || visit.status !== 'booked';
  return (
    <>
      <Row gap="xs">
        <Line variant="strong" style={layout.shrink}>
          {fullName(visit.patient)}
        </Line>
        {visit.patient.alerts.length > 0 && (
          <Icon name="alert" size={16} color="warning" />
        )}
      </Row>
      <Row gap="sm">
        <Line variant="small" color="secondary" style={layout.fill}>
          {shared
            ? formatTime(visit.start)
            : dotted(
                formatVisitTimes(visit),
                visit.district,
                !flagged && visit.reason,
              )}
        </Line>
        {flagged && (
          <Line variant="caption" color={ink}>
            {status.label}
          </Line>
        )}
      </Row>
    </>
  );
}

/** A visit on the grid: `narrow` in a week, and `shared` if another is beside it. */
export default function VisitBlock({ visit, narrow, shared, style }) {
  const navigation = useNavigation();
  const status = visit.clash ? CLASH : VISIT_STATUS[visit.status];
  const { ink, tint } = tones[status.tone];
  const Face = narrow ? NarrowFace : WideFace;
  const spoken = [
    fullName(visit.patient),
    `${formatDay(visit.start)} ${formatTime(visit.start)}`,
    visit.district,
    visit.clash ? clashMessage(visit.clash) : status.label,
    visit.patient.alerts.length > 0 && 'has medical alerts',
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('Appointment', { appointmentId: visit.id })
      }
      style={[style, styles.target, !narrow && styles.spaced]}
    >
      <View
        style={[
          styles.face,
          !narrow && styles.wide,
          { backgroundColor: tint, borderColor: ink },
        ]}
      >
        <Face {...{ visit, status, ink, shared }} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 0, minWidth: 0, padding: 1 },
  spaced: { paddingHorizontal: space.xs },
  face: {
    flex: 1,
    paddingLeft: 2,
    borderLeftWidth: 2,
    borderRadius: space.xs,
    overflow: 'hidden',
  },
  wide: {
    paddingTop: 3,
    paddingLeft: space.sm,
    paddingRight: space.sm,
    borderLeftWidth: space.xs,
    borderRadius: space.sm,
  },
});
