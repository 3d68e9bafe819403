import { formatInvoiceNumber } from '@footround/domain/invoices/numbers';
import { useWatch } from 'react-hook-form';
import { FormField, NumberField, PickerField } from '../common/index.js';

const CURRENCIES = [
  { value: 'GBP', label: 'Pounds (GBP)' },
  { value: 'EUR', label: 'Euros (EUR)' },
];

export default function InvoicingFields({ control, currencyFixed }) {
  const [prefix, seq] = useWatch({
    control,
    name: ['invoicePrefix', 'nextInvoiceSeq'],
  });
  return (
    <>
      <FormField
        control={control}
        name="currency"
        as={PickerField}
        label="Currency"
        options={CURRENCIES}
        disabled={currencyFixed}
        hint={
          currencyFixed
            ? 'Fixed, since you have issued an invoice.'
            : 'It is fixed once you issue an invoice.'
        }
      />
      <FormField
        control={control}
        name="paymentTermsDays"
        as={NumberField}
        label="Payment terms"
        suffix="days"
        hint="0 means due on the day."
      />
      <FormField
        control={control}
        name="invoicePrefix"
        label="Invoice prefix"
        kind="capitals"
        hint={`Your next invoice will be ${formatInvoiceNumber(prefix, seq || 1)}.`}
      />
    </>
  );
}
