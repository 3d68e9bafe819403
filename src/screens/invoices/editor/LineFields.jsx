import { LIMITS } from '@footround/domain/limits';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  Card,
  Field,
  FormField,
  IconButton,
  MoneyField,
  Row,
  Stepper,
} from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { space } from '../../../styles/theme.js';
import AddLineSheet from './AddLineSheet.jsx';

const PRICE_WIDTH = 104;

function Line({ control, index, onRemove }) {
  const { currency } = useMoney();
  const { fontScale } = useWindowDimensions();
  const line = `line ${index + 1}`;
  return (
    <Card style={styles.card}>
      <FormField
        control={control}
        name={`lines.${index}.description`}
        label="Description"
        aria-label={`Description, ${line}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="secondary"
            label={`Remove ${line}`}
            onPress={onRemove}
            style={styles.remove}
          />
        }
      />
      <Row align="flex-start" wrap>
        <FormField
          control={control}
          name={`lines.${index}.qty`}
          as={Stepper}
          label="Quantity"
          aria-label={`quantity, ${line}`}
          min={1}
          max={LIMITS.quantity}
        />
        <FormField
          control={control}
          name={`lines.${index}.unitMinor`}
          as={MoneyField}
          label="Price"
          aria-label={`Price, ${line}`}
          currency={currency}
          style={[styles.price, { width: PRICE_WIDTH * fontScale }]}
        />
      </Row>
    </Card>
  );
}

export default function LineFields({ form, error }) {
  const { control, getValues, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const sheets = useSheets();

  const add = useTask(async () => {
    const added = await sheets.open(AddLineSheet);
    if (!added) {
      return;
    }
    const lines = getValues('lines');
    const same = lines.findIndex(
      ({ description, unitMinor, qty }) =>
        description &&
        description === added.description &&
        unitMinor === added.unitMinor &&
        qty < LIMITS.quantity,
    );
    if (same >= 0) {
      setValue(`lines.${same}.qty`, lines[same].qty + 1, { shouldDirty: true });
    } else {
      append(added, { shouldFocus: !added.description });
    }
  });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Line
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <Field
        error={error}
        hint={
          fields.length >= LIMITS.invoiceLines &&
          `An invoice holds up to ${LIMITS.invoiceLines} lines.`
        }
      >
        <Button
          label="Add a line"
          icon="plus"
          variant="secondary"
          disabled={fields.length >= LIMITS.invoiceLines}
          onPress={add.run}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  remove: { marginHorizontal: -space.sm },
  price: { flexGrow: 1 },
});
