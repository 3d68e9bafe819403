import { createClient } from './client.js';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Every call that the app makes to its server. */
export function createBackend(options) {
  const call = createClient(options);
  const post = (url, data, more) =>
    call({ method: 'post', url, data, ...more });
  const cardGateway = (method, data) =>
    call({ method, url: '/card-gateway', data, expects: 'available' });
  const deletion = (method, expects) =>
    call({ method, url: '/account/deletion', expects });

  return {
    requestCode: email => post('/auth/code', { email }, { open: true }),
    createSession: (email, code) =>
      post('/auth/session', { email, code }, { open: true, expects: 'token' }),
    endSession: () =>
      call({ method: 'delete', url: '/auth/session', timeout: 5000 }),
    endOtherSessions: () =>
      call({ method: 'delete', url: '/auth/other-sessions' }),

    pull: since =>
      call({ url: '/sync', params: { since }, expects: 'records' }),
    push: (writes, since) =>
      post('/sync', { writes, since }, { expects: 'results' }),

    createPaymentLink: invoiceId =>
      post(`/invoices/${invoiceId}/payment-link`, {}, { expects: 'url' }),

    /** `request` is `{ kind, from?, to?, patientId? }`. */
    createDownload: request => post('/downloads', request, { expects: 'url' }),
    previewImport: bytes =>
      post('/import/patients', bytes, {
        headers: { 'Content-Type': 'text/csv' },
        timeout: UPLOAD_TIMEOUT_MS,
        expects: 'rows',
      }),

    getDeletionPlan: () => deletion('get', 'keptUntil'),
    requestDeletion: () => deletion('post', 'deletionRequestedAt'),
    withdrawDeletion: () => deletion('delete', 'deletionRequestedAt'),

    getCardGateway: () => cardGateway('get'),
    connectCardGateway: account => cardGateway('put', account),
    disconnectCardGateway: () => cardGateway('delete'),
    /**
     * `refund` is `{ id, amountMinor, reason }`; one `id` refunds once. Resolves
     * to `{ status }`, succeeded or pending. The reversal arrives by sync.
     */
    refundCardPayment: (paymentId, refund) =>
      post(`/payments/${paymentId}/refund`, refund, { expects: 'status' }),
  };
}
