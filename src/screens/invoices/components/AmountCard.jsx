import { StyleSheet, View } from 'react-native';
import { FeatureCard, Row, Text } from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';

/** A screen's leading figure, with a line of `detail` and an `aside` element. */
export default function AmountCard({ label, amountMinor, detail, aside }) {
  const amount = useMoney().format(amountMinor);
  return (
    <FeatureCard gradient="money">
      <Row gap="sm" align="flex-start" wrap spread>
        <View
          accessible
          role="group"
          aria-label={`${label}, ${amount}`}
          style={styles.figure}
        >
          <Text variant="overline" color="onPrimarySoft">
            {label}
          </Text>
          <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {amount}
          </Text>
        </View>
        {aside}
      </Row>
      {detail ? (
        <Text variant="label" color="onPrimarySoft">
          {detail}
        </Text>
      ) : null}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
