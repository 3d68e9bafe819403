import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space, TARGET } from '../../styles/theme.js';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** Segments for `options` (`{ value, label }`). They scroll if they do not fit. */
export default function Tabs({ options, value, onChange, style }) {
  const scroller = useRef(null);
  const lefts = useRef({}).current;
  const showChosen = useCallback(() => {
    scroller.current?.scrollTo({
      x: Math.max((lefts[value] ?? 0) - TARGET, 0),
    });
  }, [lefts, value]);
  useEffect(showChosen, [showChosen]);

  return (
    <View style={[styles.track, style]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        <View role="tablist" style={styles.segments}>
          {options.map(option => {
            const selected = option.value === value;
            return (
              <Tappable
                key={option.value}
                role="tab"
                aria-label={option.label}
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent }) => {
                  lefts[option.value] = nativeEvent.layout.x;
                  if (selected) {
                    showChosen();
                  }
                }}
                style={[styles.segment, selected && styles.selected]}
              >
                <Text
                  variant="label"
                  color={selected ? 'primary' : 'secondary'}
                  center
                  maxFontSizeMultiplier={1.4}
                >
                  {option.label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radius.card,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  segments: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 4,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.card },
});
