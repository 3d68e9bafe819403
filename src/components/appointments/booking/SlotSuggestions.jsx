import { StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/useNow.js';
import { colors, radius, space } from '../../../styles/theme.js';
import { formatRelativeDay, formatTime } from '../../../utils/dates.js';
import {
  Field,
  Loading,
  Row,
  SideScroll,
  Tappable,
  Text,
} from '../../common/index.js';
import { formatStart } from '../visitWords.js';

const LABEL = 'Free slots';
const TILE_HEIGHT = 76;

function hintFor({ near, district }) {
  const hints = { address: 'Same address', district: `Also in ${district}` };
  return hints[near] ?? 'Free';
}

function SlotTile({ slot, selected, today, onPress }) {
  const ink = usual => (selected ? 'onPrimary' : usual);
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${formatStart(slot.start, today)}, ${hintFor(slot)}`}
      onPress={onPress}
      style={[styles.tile, slot.near && styles.near, selected && styles.chosen]}
    >
      <Text variant="small" color={ink('secondary')}>
        {formatRelativeDay(slot.start, today)}
      </Text>
      <Text variant="heading" color={ink('text')}>
        {formatTime(slot.start)}
      </Text>
      <Text variant="caption" color={ink(slot.near ? 'good' : 'secondary')}>
        {hintFor(slot)}
      </Text>
    </Tappable>
  );
}

/** The slotSuggestions `query` as a row of tiles, one of which may be `value`. */
export default function SlotSuggestions({ query, value, onChange }) {
  const today = useToday();
  const { data: slots, error } = query;
  if (error || slots?.length === 0) {
    return (
      <Field
        label={LABEL}
        error={error?.message}
        hint="None in your working hours for eight weeks. Choose any time below."
      />
    );
  }
  return (
    <Field label={LABEL}>
      {slots ? (
        <SideScroll>
          <Row role="radiogroup" aria-label={LABEL} gap="sm" align="stretch">
            {slots.map(slot => (
              <SlotTile
                key={slot.start}
                slot={slot}
                today={today}
                selected={slot.start === value}
                onPress={() => onChange(slot.start)}
              />
            ))}
          </Row>
        </SideScroll>
      ) : (
        <Loading count={1} height={TILE_HEIGHT} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 100,
    minHeight: TILE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  near: { backgroundColor: colors.goodTint },
  chosen: { backgroundColor: colors.primary },
});
