import { requiredText } from '@footround/domain/fields';
import { sumOf } from '@footround/domain/invoices/balance';
import { heldByHand } from '@footround/domain/invoices/heldMoney';
import { LIMITS } from '@footround/domain/limits';
import { z } from 'zod';
import ReasonField from '../../../components/appointments/ReasonField.jsx';
import {
  Button,
  ChoiceChips,
  FormField,
  Notice,
  Sheet,
  Text,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { voidInvoice } from '../../../store/invoices/invoiceActions.js';

const REASONS = [
  'Wrong amount',
  'Wrong details',
  'Invoiced twice',
  'No charge',
];

const FATES = {
  moved: {
    label: 'Move to a corrected copy',
    hint: 'It keeps its date, so takings count it once.',
  },
  refund: { label: 'Refunded', hint: 'It comes off today’s takings.' },
  mistake: {
    label: 'Never received',
    hint: 'It comes off takings on the day it was counted.',
  },
};

// Where a visit was invoiced twice, its other invoice takes the copy's place.
const fateOptions = twin =>
  Object.entries(FATES).map(([value, { label }]) => ({
    value,
    label: twin && value === 'moved' ? `Move to ${twin.number}` : label,
  }));

const twinHint = twin =>
  twin?.paidMinor > 0 &&
  `${twin.number} has a payment too. If they paid only once, choose ${FATES.mistake.label}.`;

const schemaFor = holdsMoney =>
  z.object({
    reason: requiredText(LIMITS.address, 'Give a reason'),
    money: holdsMoney
      ? z.enum(Object.keys(FATES), 'Say what happened to the money')
      : z.null(),
  });

/** Voids an invoice. Resolves to `{ copy }`: the corrected copy, if money is moving to one. */
export default function VoidSheet({ invoice, payments, twin, reason, close }) {
  const money = useMoney();
  const byHandMinor = sumOf(heldByHand(payments));
  const byCardMinor = sumOf(payments) - byHandMinor - invoice.refundingMinor;
  const ready = useAfterDoubleTap();
  const voiding = useAction(voidInvoice);
  const { control, handleSubmit, watch, formState } = useZodForm(
    schemaFor(byHandMinor > 0),
    { reason, money: null },
  );

  const submit = handleSubmit(async values => {
    const { ok, value } = await voiding.run({
      ...values,
      invoiceId: invoice.id,
    });
    if (ok) {
      close({ copy: value });
    }
  });

  return (
    <Sheet
      title="Void this invoice?"
      dirty={formState.isDirty}
      footer={
        <Button
          label={`Void ${invoice.number}`}
          variant="danger"
          busy={voiding.busy}
          ready={ready}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">
        It stays in your records, marked void, and its number is never used
        again. This can’t be undone.
      </Text>
      <FormField
        control={control}
        name="reason"
        as={ReasonField}
        common={REASONS}
      />
      {byHandMinor > 0 && (
        <FormField
          control={control}
          name="money"
          as={ChoiceChips}
          label={`What about the ${money.format(byHandMinor)} paid?`}
          options={fateOptions(twin)}
          hint={FATES[watch('money')]?.hint ?? twinHint(twin)}
        />
      )}
      {byCardMinor > 0 && (
        <Notice
          tone="warning"
          body={`${money.format(byCardMinor)} was paid by card online. It will show as owed back until you refund it.`}
        />
      )}
    </Sheet>
  );
}
