import { StyleSheet, View } from 'react-native';
import { FeatureCard, Row, Text } from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { space } from '../../../styles/theme.js';

/** A screen's leading figure, with some short `facts` and an `aside` element. */
export default function AmountCard({ label, amountMinor, facts = [], aside }) {
  const amount = useMoney().format(amountMinor);
  return (
    <FeatureCard gradient="money">
      <Row gap="sm" align="flex-start" wrap spread>
        <View
          accessible
          role="group"
          aria-label={`${label}, ${amount}`}
          style={styles.fits}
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
      <View style={styles.facts}>
        {facts.filter(Boolean).map(fact => (
          <Text
            key={fact}
            style={styles.fits}
            variant="label"
            color="onPrimarySoft"
          >
            {fact}
          </Text>
        ))}
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  fits: { maxWidth: '100%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
