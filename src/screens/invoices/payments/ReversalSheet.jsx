import { day, oneOf, requiredText } from '@footround/domain/fields';
import { toGiveBack } from '@footround/domain/invoices/balance';
import { paymentName } from '@footround/domain/invoices/tenders';
import { LIMITS } from '@footround/domain/limits';
import { z } from 'zod';
import ReasonField from '../../../components/appointments/ReasonField.jsx';
import {
  Button,
  ChoiceChips,
  DateField,
  FormField,
  MoneyField,
  Notice,
  Sheet,
} from '../../../components/common/index.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useToday } from '../../../hooks/useNow.js';
import { useSyncStatus } from '../../../hooks/useSession.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { formatDate, formatRelativeDay } from '../../../utils/dates.js';
import { moneyInput } from '../../../utils/formRules.js';
import { dotted } from '../../../utils/words.js';
import { useReversal } from './useReversal.js';

const KINDS = {
  refund: {
    label: 'Refunded',
    verb: 'Refund',
    hint: 'It comes off takings on the day of the refund. For a bounced cheque or a slip, choose Never received.',
    reasons: ['Overpaid', 'Paid twice', 'Goodwill'],
  },
  mistake: {
    label: 'Never received',
    verb: 'Reverse',
    hint: 'It comes off takings on the day it was counted.',
    reasons: [
      'Cheque bounced',
      'Recorded twice',
      'Wrong amount',
      'Entered by mistake',
    ],
  },
};

const KIND_OPTIONS = Object.entries(KINDS).map(([value, { label }]) => ({
  value,
  label,
}));

const schemaFor = payment =>
  z.object({
    kind: oneOf(Object.keys(KINDS)),
    amountMinor: moneyInput({ min: 1, max: payment.amountMinor }),
    reason: requiredText(LIMITS.address, 'Give a reason'),
    day,
  });

/** Takes back up to what is left of a `payment`. Resolves to the reversal. */
export default function ReversalSheet({ invoice, payment, start, close }) {
  const money = useMoney();
  const today = useToday();
  const byCard = payment.method === 'card';
  const needsSignal = useSyncStatus(sync => byCard && !sync.online);
  const ready = useAfterDoubleTap();
  const reversal = useReversal(payment);
  const owedBackMinor = toGiveBack(invoice);
  const schema = schemaFor(payment);
  const { control, handleSubmit, watch, formState } = useZodForm(schema, {
    kind: 'refund',
    amountMinor: Math.min(owedBackMinor || Infinity, payment.amountMinor),
    reason: '',
    day: today,
    ...start,
  });
  const kind = watch('kind');
  const { verb, hint, reasons } = KINDS[kind];
  const { data: amountMinor } = schema.shape.amountMinor.safeParse(
    watch('amountMinor'),
  );
  const { takenOn } = payment;

  const submit = handleSubmit(async values => {
    if ((await reversal.run(values)).ok) {
      close(values);
    }
  });

  return (
    <Sheet
      title={byCard ? 'Refund to card' : 'Refund or reverse'}
      subtitle={dotted(
        paymentName(payment),
        money.format(payment.amountMinor),
        formatDate(takenOn),
      )}
      dirty={formState.isDirty}
      footer={
        <Button
          label={amountMinor ? `${verb} ${money.brief(amountMinor)}` : verb}
          busy={reversal.busy}
          ready={ready}
          disabled={needsSignal}
          onPress={submit}
        />
      }
    >
      {needsSignal && (
        <Notice
          tone="warning"
          body="A card refund needs a signal. Try again once you are online."
        />
      )}
      {!byCard && (
        <FormField
          control={control}
          name="kind"
          as={ChoiceChips}
          label="What happened to the money?"
          options={KIND_OPTIONS}
          hint={hint}
        />
      )}
      <FormField
        control={control}
        name="amountMinor"
        as={MoneyField}
        label="Amount"
        currency={money.currency}
        hint={
          byCard && 'It goes back to the card that paid. This can’t be undone.'
        }
      />
      <FormField
        control={control}
        name="reason"
        as={ReasonField}
        common={reasons}
      />
      {!byCard && kind === 'refund' && (
        <FormField
          control={control}
          name="day"
          as={DateField}
          label="Date refunded"
          minimumDate={takenOn < today ? takenOn : today}
          maximumDate={today}
          format={chosen => formatRelativeDay(chosen, today)}
        />
      )}
    </Sheet>
  );
}
