import { day, oneOf } from '@footround/domain/fields';
import { MANUAL_TENDERS, TENDERS } from '@footround/domain/invoices/tenders';
import { LIMITS } from '@footround/domain/limits';
import { useState } from 'react';
import { v7 as uuid } from 'uuid';
import { z } from 'zod';
import {
  Button,
  DateField,
  FormField,
  MoneyField,
  Notice,
  Sheet,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useToday } from '../../../hooks/useNow.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { takePayment } from '../../../store/invoices/invoiceActions.js';
import { formatRelativeDay } from '../../../utils/dates.js';
import { moneyInput } from '../../../utils/formRules.js';
import { dotted } from '../../../utils/words.js';
import TenderChips from './TenderChips.jsx';

const schema = z.object({
  amountMinor: moneyInput({ min: 1, max: LIMITS.amountMinor }),
  tender: oneOf(MANUAL_TENDERS),
  day,
});

/** Records money for an invoice, issuing it if it is a draft. Resolves to the invoice. */
export default function PaymentSheet({
  invoice,
  dueMinor,
  tender = 'cash',
  close,
}) {
  const money = useMoney();
  const today = useToday();
  const { haptics } = useRuntime().device;
  // One id for the sheet's life, so that a second tap is the same payment.
  const [id] = useState(() => uuid());
  const ready = useAfterDoubleTap();
  const take = useAction(takePayment);
  const { control, handleSubmit, watch, formState } = useZodForm(schema, {
    amountMinor: dueMinor,
    tender,
    day: today,
  });
  const { data: valid } = schema.safeParse(watch());
  const leftMinor = valid ? dueMinor - valid.amountMinor : 0;

  const record = handleSubmit(async payment => {
    const { ok, value } = await take.run({ ...payment, id, invoice });
    if (ok) {
      haptics.success();
      close(value);
    }
  });

  return (
    <Sheet
      title="Record a payment"
      subtitle={dotted(invoice.number, `${money.format(dueMinor)} to pay`)}
      dirty={formState.isDirty}
      footer={
        <Button
          label={
            valid
              ? `Record ${money.brief(valid.amountMinor)} ${TENDERS[valid.tender].phrase}`
              : 'Record'
          }
          busy={take.busy}
          ready={ready}
          onPress={record}
        />
      }
    >
      <FormField
        control={control}
        name="amountMinor"
        as={MoneyField}
        label="Amount"
        currency={money.currency}
        hint={leftMinor > 0 && `${money.format(leftMinor)} will still be owed.`}
      />
      {leftMinor < 0 && (
        <Notice
          tone="warning"
          body={`That is ${money.format(-leftMinor)} too much. It will show as owed back.`}
        />
      )}
      <FormField
        control={control}
        name="tender"
        as={TenderChips}
        label="Paid by"
      />
      <FormField
        control={control}
        name="day"
        as={DateField}
        label="Date paid"
        maximumDate={today}
        format={chosen => formatRelativeDay(chosen, today)}
      />
    </Sheet>
  );
}
