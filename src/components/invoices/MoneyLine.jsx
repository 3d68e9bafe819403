import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/theme.js';
import { Text } from '../common/index.js';

const LEAST_LABEL_WIDTH = 96;

/** A `label` and its `amount`, which drops under it when large text needs the room. */
export default function MoneyLine({ label, amount, children, ...text }) {
  const { fontScale } = useWindowDimensions();
  const room = { flexBasis: LEAST_LABEL_WIDTH * fontScale };
  return (
    <View style={styles.line}>
      <Text {...text} style={[styles.label, room]}>
        {label}
      </Text>
      {children ?? (
        <Text {...text} style={styles.amount}>
          {amount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
