import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, colors, radius, space } from '../../styles/theme.js';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

const LONG_LABEL = 10;

const cellFor = ({ label }) =>
  label.length > LONG_LABEL ? styles.longCell : styles.cell;

/** Segments for `options` (`{ value, label }`), up to three a row, so that none is hidden. */
export default function Tabs({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > 3 && cellFor(option),
              selected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              color={selected ? 'primary' : 'secondary'}
              center
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 4,
    borderColor: colors.border,
  },
  // Short labels take the spare width, which keeps the rows nearly in line.
  cell: { flexGrow: 4, minWidth: '25.5%', paddingHorizontal: 0 },
  longCell: { paddingHorizontal: 0 },
  selected: { backgroundColor: colors.card },
});
