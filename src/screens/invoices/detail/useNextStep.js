import {
  balanceOf,
  isUnpaid,
  sumOf,
  toGiveBack,
} from '@footround/domain/invoices/balance';
import { heldByHand, heldPayments } from '@footround/domain/invoices/heldMoney';
import { useAction } from '../../../hooks/useAction.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { moveMoney } from '../../../store/invoices/paymentActions.js';
import PaymentSheet from '../payments/PaymentSheet.jsx';

/** The props of an invoice's main button, or null if it needs nothing. */
export function useNextStep({ invoice, payments, replacement }, corrections) {
  const money = useMoney();
  const sheets = useSheets();
  const dueMinor = balanceOf(invoice);
  const pay = useTask(() => sheets.open(PaymentSheet, { invoice, dueMinor }));
  const move = useAction(moveMoney);
  const held = heldPayments(payments);
  const movableMinor = sumOf(heldByHand(payments));

  if (isUnpaid(invoice)) {
    return { label: 'Record a payment', icon: 'cash-plus', onPress: pay.run };
  }
  if (replacement?.status === 'draft') {
    return {
      label: 'Finish the corrected copy',
      onPress: corrections.correct.run,
    };
  }
  if (replacement && isUnpaid(replacement) && movableMinor) {
    return {
      label: `Move ${money.brief(movableMinor)} to ${replacement.number}`,
      busy: move.busy,
      onPress: () => move.run({ fromId: invoice.id, toId: replacement.id }),
    };
  }
  if (toGiveBack(invoice) && held.length) {
    const payment = held.find(each => each.late) ?? held[held.length - 1];
    return {
      label: `Give back ${money.brief(Math.min(toGiveBack(invoice), payment.amountMinor))}`,
      icon: 'cash-refund',
      onPress: () => corrections.reverse.run(payment),
    };
  }
  return invoice.status === 'void' && !replacement
    ? { label: 'Make a corrected copy', onPress: corrections.correct.run }
    : null;
}
