import { useWatch } from 'react-hook-form';
import {
  FormField,
  NumberField,
  SectionCard,
  SwitchRow,
} from '../../../components/common/index.js';

// Rounded, since 0.175 × 100 is not quite 17.5 in floating point.
const RateField = ({ value, onChange, ...props }) => (
  <NumberField
    decimal
    suffix="%"
    value={value && Math.round(value * 10_000) / 100}
    onChange={percent =>
      onChange(percent && Math.round(percent * 100) / 10_000)
    }
    {...props}
  />
);

export default function VatSection({ form: { control, resetField } }) {
  const registered = useWatch({ control, name: 'vatRegistered' });

  // A mistake left in a hidden field would block saving, with nothing to see.
  function forgetEdits() {
    resetField('vatNumber');
    resetField('vatRate');
  }

  return (
    <SectionCard title="VAT" icon="percent-outline">
      <FormField
        control={control}
        name="vatRegistered"
        as={SwitchRow}
        label="VAT registered"
        hint="You choose on each invoice whether VAT applies."
        onChange={forgetEdits}
      />
      {registered && (
        <>
          <FormField
            control={control}
            name="vatNumber"
            label="VAT number"
            kind="capitals"
          />
          <FormField
            control={control}
            name="vatRate"
            as={RateField}
            label="VAT rate"
          />
        </>
      )}
    </SectionCard>
  );
}
