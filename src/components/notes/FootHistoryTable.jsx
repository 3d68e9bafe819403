import { weightOf } from '@footround/domain/notes/checklist';
import { footHistory } from '@footround/domain/notes/history';
import { NOT_ASSESSED } from '@footround/domain/notes/words';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles/theme.js';
import { formatDate } from '../../utils/dates.js';
import { Card, Icon, Row, Text } from '../common/index.js';
import { WEIGHT_INKS } from './SiteMark.jsx';

const STATES = {
  found: { icon: 'circle', label: 'Found' },
  notFound: { icon: 'circle-outline', label: 'Not noted' },
  notAssessed: { icon: 'minus', label: NOT_ASSESSED },
};

function StateMark({ state, ink = colors.primary }) {
  const color = state === 'found' ? ink : colors.inputBorder;
  return <Icon name={STATES[state].icon} size={16} color={color} />;
}

export function HistoryKey() {
  return (
    <Row aria-hidden wrap style={styles.key}>
      {Object.entries(STATES).map(([state, { label }]) => (
        <Row key={state} gap="xs">
          <StateMark state={state} />
          <Text variant="small" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function FindingRow({ check, row: { term, text, states }, dates }) {
  const spoken = states.map(
    (state, index) => `${dates[index]}: ${STATES[state].label}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[`${check.title}, ${text}`, ...spoken].join('. ')}
      style={styles.row}
    >
      <Text variant="label" style={layout.fill}>
        {text}
      </Text>
      {states.map((state, index) => (
        <View key={index} style={styles.cell}>
          <StateMark state={state} ink={WEIGHT_INKS[weightOf(check, term)]} />
        </View>
      ))}
    </View>
  );
}

/** One foot, with a row for each finding and a column for each of the `notes`. */
export default function FootHistoryTable({ side, title, notes }) {
  const groups = footHistory(notes, side);
  const dates = notes.map(note => formatDate(note.visitAt));
  return (
    <Card flush>
      <View style={[styles.row, styles.head]}>
        <Text role="heading" variant="heading" style={layout.fill}>
          {title}
        </Text>
        {dates.map((date, index) => (
          <Text
            key={index}
            aria-hidden
            variant="caption"
            color={notes[index].addenda.length ? 'warning' : 'secondary'}
            center
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {date.replaceAll(' ', '\n')}
            {notes[index].addenda.length > 0 && '*'}
          </Text>
        ))}
      </View>
      {groups.map(({ check, rows }) => (
        <View key={check.key} style={styles.group}>
          <Text variant="overline" color="muted" style={styles.inset}>
            {check.title}
          </Text>
          {rows.map(row => (
            <FindingRow key={row.text} {...{ check, row, dates }} />
          ))}
        </View>
      ))}
      {!groups.length && (
        <Text color="secondary" style={[styles.group, styles.inset]}>
          {NOT_ASSESSED}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { justifyContent: 'center' },
  head: { paddingVertical: space.md },
  group: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  inset: { paddingHorizontal: space.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  cell: { width: 40, alignItems: 'center' },
});
