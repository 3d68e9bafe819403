import { STARTER_CATALOGUE } from '@footround/domain/practice/starterCatalogue';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Column,
  FormField,
  Icon,
  MoneyField,
  Row,
  SectionCard,
  Tappable,
  Text,
} from '../../../components/common/index.js';
import { space } from '../../../styles/theme.js';
import { formatDuration } from '../../../utils/dates.js';

const PRICE_WIDTH = 100;

function StarterRow({ control, name, treatment, currency }) {
  const { field } = useController({ control, name: `${name}.offered` });
  const width = PRICE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="sm" align="flex-start" wrap>
      <Tappable
        role="checkbox"
        aria-label={treatment.name}
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        style={[styles.choice, { flexBasis: width }]}
      >
        <Icon
          name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={field.value ? 'primary' : 'muted'}
        />
        <Column gap="none" fill>
          <Text variant="label">{treatment.name}</Text>
          <Text variant="small" color="secondary">
            {formatDuration(treatment.durationMin)}
          </Text>
        </Column>
      </Tappable>
      {field.value && (
        <FormField
          control={control}
          name={`${name}.priceMinor`}
          as={MoneyField}
          currency={currency}
          aria-label={`${treatment.name} price`}
          style={[styles.price, { width }]}
        />
      )}
    </Row>
  );
}

export default function StarterCatalogue({ control }) {
  const currency = useWatch({ control, name: 'currency' });
  return (
    <SectionCard
      title="Your treatments"
      icon="clipboard-list-outline"
      hint="Set your own prices, and untick what you don’t offer."
    >
      {STARTER_CATALOGUE.map((treatment, index) => (
        <StarterRow
          key={treatment.id}
          name={`catalogue.${index}`}
          {...{ control, treatment, currency }}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  price: { maxWidth: '100%' },
});
