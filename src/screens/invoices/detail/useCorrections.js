import { useNavigation } from '@react-navigation/native';
import { routeTo } from '../../../components/invoices/routeTo.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { invoiceDetails } from '../../../store/invoices/details.js';
import { makeCorrectedCopy } from '../../../store/invoices/invoiceActions.js';
import ReversalSheet from '../payments/ReversalSheet.jsx';
import VoidSheet from './VoidSheet.jsx';

/** Tasks that put an invoice right. Each offers the next: refund, void, corrected copy. */
export function useCorrections(invoiceId) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const { store } = useRuntime();
  const current = () => store.read(invoiceDetails, invoiceId);

  async function correct() {
    navigation.navigate(
      ...routeTo(await store.act(makeCorrectedCopy, invoiceId)),
    );
  }

  async function makeVoid(reason) {
    const { invoice, payments, twin } = await current();
    const voided = await sheets.open(VoidSheet, {
      invoice,
      payments,
      twin,
      reason: reason ?? (twin ? 'Invoiced twice' : ''),
    });
    if (voided?.copy) {
      navigation.navigate(...routeTo(voided.copy));
    } else if (
      voided &&
      !twin &&
      (await sheets.confirm({
        title: `${invoice.number} is void`,
        body: 'A corrected copy starts as a draft with the same lines, and gets a new number.',
        confirmLabel: 'Make a corrected copy',
        cancelLabel: 'Not now',
      }))
    ) {
      await correct();
    }
  }

  async function reverse(payment, start) {
    const reversal = await sheets.open(ReversalSheet, {
      invoice: (await current()).invoice,
      payment,
      start,
    });
    const { invoice } = await current();
    if (
      reversal?.kind === 'refund' &&
      invoice.paidMinor === invoice.refundingMinor &&
      invoice.status !== 'void' &&
      (await sheets.confirm({
        title: 'Void the invoice too?',
        body: `With everything refunded, ${invoice.number} counts as owed again. Void it if there is nothing to pay.`,
        confirmLabel: 'Void invoice',
        cancelLabel: 'It is still owed',
      }))
    ) {
      await makeVoid(reversal.reason);
    }
  }

  return {
    correct: useTask(correct),
    makeVoid: useTask(makeVoid),
    reverse: useTask(reverse),
  };
}
