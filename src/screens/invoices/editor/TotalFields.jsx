import { formatRate } from '@footround/domain/invoices/statement';
import { totalsProblem } from '@footround/domain/invoices/totals';
import { useEffect } from 'react';
import {
  Card,
  ChoiceChips,
  Divider,
  FormField,
  MoneyField,
  Notice,
  NumberField,
  SwitchRow,
} from '../../../components/common/index.js';
import MoneyLine from '../../../components/invoices/MoneyLine.jsx';
import { useMoney } from '../../../hooks/useMoney.js';
import { usePractice } from '../../../hooks/useSession.js';
import InvoiceTotals from '../components/InvoiceTotals.jsx';

/** The discount and VAT, over the totals that they make of the `draft`. */
export default function TotalFields({ form, draft }) {
  const { control, watch, setValue, clearErrors } = form;
  const { vatRegistered, vatRate } = usePractice();
  const money = useMoney();
  const discountAs = watch('discountAs');
  const problem = totalsProblem(draft);
  const tooMuchOff = problem?.field === 'discountMinor';

  // A new line can mend the discount without its field being touched.
  useEffect(() => {
    if (!tooMuchOff) {
      clearErrors('discount');
    }
  }, [tooMuchOff, clearErrors]);

  function changeUnit(unit) {
    if (unit !== discountAs) {
      setValue('discount', null);
      clearErrors('discount');
    }
  }

  return (
    <Card>
      <FormField
        key={discountAs}
        control={control}
        name="discount"
        label="Discount"
        optional
        {...(discountAs === 'percent'
          ? { as: NumberField, decimal: true, suffix: '%' }
          : { as: MoneyField, currency: money.currency })}
        {...(tooMuchOff && { error: problem.message })}
      />
      <FormField
        control={control}
        name="discountAs"
        as={ChoiceChips}
        aria-label="Give the discount as"
        options={[
          { value: 'amount', label: 'Amount' },
          { value: 'percent', label: 'Percentage' },
        ]}
        onChange={changeUnit}
      />
      {vatRegistered && (
        <FormField
          control={control}
          name="withVat"
          as={SwitchRow}
          label={`Add VAT at ${formatRate(vatRate)}`}
        />
      )}
      {problem && !tooMuchOff && (
        <Notice tone="danger" body={problem.message} />
      )}
      {!problem && (
        <>
          <Divider />
          <InvoiceTotals invoice={draft} />
          {!draft.vatRate && (
            <MoneyLine
              label={vatRegistered ? 'VAT' : 'VAT (not registered)'}
              amount={money.format(draft.vatMinor)}
              variant="small"
              color="secondary"
            />
          )}
        </>
      )}
    </Card>
  );
}
