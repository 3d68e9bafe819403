import { useRef } from 'react';
import { v7 as uuid } from 'uuid';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';
import { reversePayment } from '../../../store/invoices/paymentActions.js';

/**
 * A task that takes back some of a payment: on the phone, or for an online card
 * through the server.
 */
export function useReversal(payment) {
  const { store, backend, syncNow } = useRuntime();
  const id = useRef(null);

  async function refundToCard({ amountMinor, reason }) {
    try {
      const refund = { id: id.current, amountMinor, reason };
      await backend.refundCardPayment(payment.id, refund);
      await syncNow();
    } catch (error) {
      // Only a clear no frees the id: after a lost reply the money may have gone.
      if (error.refused) {
        id.current = null;
      }
      throw error;
    }
  }

  return useTask(async reversal => {
    id.current ??= uuid();
    if (payment.method === 'card') {
      return refundToCard(reversal);
    }
    const ids = { id: id.current, paymentId: payment.id };
    return store.act(reversePayment, { ...reversal, ...ids });
  });
}
