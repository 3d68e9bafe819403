import { blankAsNull } from '@footround/domain/fields';
import { treatment as record } from '@footround/domain/records/practice';
import {
  Button,
  FormField,
  MoneyField,
  NumberField,
  Row,
  Sheet,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useToast } from '../../../hooks/useToast.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { saveTreatment } from '../../../store/practice/treatments.js';
import { moneyInput } from '../../../utils/formRules.js';

const treatmentForm = record.extend({
  priceMinor: moneyInput(),
  advice: blankAsNull(record.shape.advice),
});

const BLANK = {
  name: '',
  code: '',
  priceMinor: null,
  durationMin: null,
  advice: '',
};

/** Adds a treatment, or edits, archives or restores the one given. */
export default function TreatmentSheet({ treatment, close }) {
  const toast = useToast();
  const { currency } = useMoney();
  const { control, handleSubmit, setError, formState } = useZodForm(
    treatmentForm,
    treatment ?? BLANK,
  );
  const save = useAction(saveTreatment, {
    onError: ({ details, message }) =>
      details?.field
        ? setError(details.field, { message }, { shouldFocus: true })
        : toast.error(message),
  });

  const saving = (done, fields) =>
    handleSubmit(async values => {
      const { ok } = await save.run({
        ...values,
        ...fields,
        id: treatment?.id,
      });
      if (ok) {
        toast.success(`Treatment ${done}`);
        close();
      }
    });

  return (
    <Sheet
      title={treatment ? 'Edit treatment' : 'New treatment'}
      dirty={formState.isDirty}
      footer={
        <Button label="Save" busy={save.busy} onPress={saving('saved')} />
      }
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={!treatment}
      />
      <Row align="flex-start">
        <FormField
          control={control}
          name="priceMinor"
          as={MoneyField}
          currency={currency}
          label="Price"
          fill
        />
        <FormField
          control={control}
          name="durationMin"
          as={NumberField}
          label="Duration"
          suffix="min"
          fill
        />
      </Row>
      <FormField
        control={control}
        name="code"
        label="Code"
        kind="capitals"
        optional
      />
      <FormField
        control={control}
        name="advice"
        label="Usual advice"
        hint="Filled in for the patient when you recommend this treatment."
        multiline
        optional
      />
      {treatment?.archived === false && (
        <Button
          label="Archive"
          icon="archive-arrow-down-outline"
          variant="secondary"
          compact
          onPress={saving('archived', { archived: true })}
        />
      )}
      {treatment?.archived && (
        <Button
          label="Restore"
          icon="archive-arrow-up-outline"
          variant="secondary"
          compact
          onPress={saving('restored', { archived: false })}
        />
      )}
    </Sheet>
  );
}
