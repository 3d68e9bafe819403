import { StyleSheet, View } from 'react-native';
import { Divider, Text } from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { colors, space } from '../../../styles/theme.js';
import { monthName } from './periodNames.js';

const PLOT_HEIGHT = 132;
const LEAST_TOP_MINOR = 1000;

/** A round figure at or above the tallest bar, whose half is round too. */
function scaleTop(months) {
  const most = Math.max(
    LEAST_TOP_MINOR,
    ...months.map(each => each.amountMinor),
  );
  const unit = 10 ** (String(most).length - 1);
  return [1, 2, 3, 4, 5, 6, 8, 10]
    .map(step => step * unit)
    .find(top => top >= most);
}

/** A bar for each of `months`. If one is `chosen`, the others are paler. */
export default function MonthsChart({ months, chosen }) {
  const money = useMoney();
  const top = scaleTop(months);
  const spoken = months.map(
    month => `${monthName(month)}, ${money.brief(month.amountMinor)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Bar chart. ${spoken.join('. ')}`}
      style={styles.chart}
    >
      <View style={styles.scale}>
        {[top, top / 2, 0].map(mark => (
          <Text
            key={mark}
            variant="caption"
            color="muted"
            allowFontScaling={false}
          >
            {money.brief(mark)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.rules}>
          <Divider />
          <Divider />
          <Divider />
        </View>
        {months.map(({ period, amountMinor }) => {
          const pale = chosen && period !== chosen;
          const height = Math.ceil(
            (PLOT_HEIGHT * Math.max(amountMinor, 0)) / top,
          );
          return (
            <View key={period} style={styles.month}>
              <View
                style={[
                  styles.bar,
                  pale && styles.pale,
                  { height, marginTop: PLOT_HEIGHT - height },
                ]}
              />
              <Text
                variant="caption"
                color={period === chosen ? 'primary' : 'muted'}
                allowFontScaling={false}
              >
                {monthName({ period })[0]}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  scale: {
    height: PLOT_HEIGHT + space.lg,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, flexDirection: 'row', marginTop: space.sm },
  rules: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    justifyContent: 'space-between',
  },
  month: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: {
    width: '68%',
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: colors.primary,
  },
  pale: { backgroundColor: colors.inputBorder },
});
