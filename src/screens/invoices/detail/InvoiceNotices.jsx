import { toGiveBack } from '@footround/domain/invoices/balance';
import { heldByHand, heldPayments } from '@footround/domain/invoices/heldMoney';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/common/index.js';
import { routeTo } from '../../../components/invoices/routeTo.js';
import { useAction } from '../../../hooks/useAction.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { resolveConflict } from '../../../store/practice/conflicts.js';

const LATE = {
  afterVoid: 'A card payment arrived after this invoice was voided.',
  afterPayment: 'A card payment arrived for money that had already been paid.',
};

/** What is out of the ordinary about an invoice. */
export default function InvoiceNotices({ details, onReverse }) {
  const { invoice, payments, renumbering, twin, conflicts } = details;
  const navigation = useNavigation();
  const money = useMoney();
  const resolve = useAction(resolveConflict);
  const surplus = toGiveBack(invoice) > 0;
  const late = surplus && heldPayments(payments).find(each => each.late);
  const [, ...repeats] = heldByHand(payments);
  const repeat =
    surplus &&
    conflicts.some(({ kind }) => kind === 'paidTwice') &&
    repeats.pop();

  return (
    <>
      {invoice.refundingMinor > 0 && (
        <Notice
          icon="credit-card-refund-outline"
          title={`${money.format(invoice.refundingMinor)} is on its way back to the card`}
          body="It counts as paid until the gateway has finished the refund."
        />
      )}
      {repeat && (
        <Notice
          tone="warning"
          title="Two phones recorded a payment"
          body="If they paid only once, there is nothing to give back."
          action={{
            label: 'They paid once',
            onPress: () =>
              onReverse(repeat, { kind: 'mistake', reason: 'Recorded twice' }),
          }}
        />
      )}
      {late && (
        <Notice
          tone="warning"
          title="Card money to give back"
          body={`${LATE[late.late]} It counts in your takings until you refund it.`}
        />
      )}
      {renumbering && !renumbering.resolved && (
        <Notice
          tone="warning"
          title={`This invoice is now ${invoice.number}`}
          body={`${renumbering.oldNumber} had been used by the time it synced. If you wrote that number down, change it.`}
          action={{
            label: 'Got it',
            onPress: () => resolve.run(renumbering.id),
          }}
        />
      )}
      {twin && (
        <Notice
          tone="warning"
          title="This was invoiced twice"
          body={`${twin.number} is for the same work. Void the one that you don’t need.`}
          action={{
            label: `Open ${twin.number}`,
            onPress: () => navigation.navigate(...routeTo(twin)),
          }}
        />
      )}
    </>
  );
}
