import { balanceOf } from '@footround/domain/invoices/balance';
import { heldPayments } from '@footround/domain/invoices/heldMoney';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/common/index.js';
import { routeTo } from '../../../components/invoices/routeTo.js';
import { useAction } from '../../../hooks/useAction.js';
import { resolveConflict } from '../../../store/practice/conflicts.js';

const LATE = {
  afterVoid: 'A card payment arrived after this invoice was voided.',
  afterPayment: 'A card payment arrived for money that had already been paid.',
};

/** What is out of the ordinary about an invoice. */
export default function InvoiceNotices({ details }) {
  const { invoice, payments, renumbering, twin } = details;
  const navigation = useNavigation();
  const resolve = useAction(resolveConflict);
  const late =
    balanceOf(invoice) < 0 && heldPayments(payments).find(each => each.late);

  return (
    <>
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
          title="This visit was invoiced twice"
          body={`${twin.number} is for the same visit. Void the one that you don’t need.`}
          action={{
            label: `Open ${twin.number}`,
            onPress: () => navigation.navigate(...routeTo(twin)),
          }}
        />
      )}
    </>
  );
}
