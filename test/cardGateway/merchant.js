import { createHmac, randomBytes } from 'node:crypto';
import { httpClient } from '../server/httpClient.js';

const CANCELLABLE = ['requires_payment_method', 'requires_confirmation'];

const random = prefix => `${prefix}_${randomBytes(13).toString('hex')}`;
const timestamp = () => new Date().toISOString();

const answer = data => ({ status: 200, data });
export const refusal = (status, code, message) => ({
  status,
  // The gateway sends the nested form; its OpenAPI file describes the flat one.
  data: {
    error: { type: 'invalid_request', message, code },
    error_type: 'invalid_request',
    message,
    code,
  },
});
const UNKNOWN = refusal(404, 'HE_02', 'It does not exist in our records');
const REPEAT = refusal(400, 'HE_01', 'It already exists in our records');

/**
 * One merchant at the stand-in gateway. Set `webhookUrl` to have webhooks sent,
 * and `refundStatus` to say how the next refunds go.
 */
export function createMerchant(gatewayUrl, keys) {
  const merchantId = random('merchant');
  const payments = new Map();
  const refunds = new Map();

  const refundsOf = id =>
    [...refunds.values()].filter(refund => refund.payment_id === id);
  const describe = id => ({
    ...payments.get(id),
    refunds: refundsOf(id).length ? refundsOf(id) : null,
  });

  function setStatus(id, status) {
    const payment = payments.get(id);
    payment.status = status;
    payment.amount_received = status === 'succeeded' ? payment.amount : null;
    payment.modified_at = timestamp();
  }

  const api = {
    create({ body }) {
      const { payment_id: id, amount, currency, profile_id: profile } = body;
      if (payments.has(id)) {
        return REPEAT;
      }
      if (!body.return_url || (profile ?? null) !== merchant.profileId) {
        return refusal(400, 'IR_04', 'Missing required param');
      }
      payments.set(id, {
        payment_id: id,
        merchant_id: merchantId,
        processor_merchant_id: merchantId,
        amount,
        net_amount: amount,
        amount_capturable: 0,
        currency,
        description: body.description,
        return_url: body.return_url,
        payment_method: 'card',
        attempt_count: 1,
        created: timestamp(),
      });
      setStatus(id, 'requires_payment_method');
      const link = `${gatewayUrl}/card-page/${id}`;
      return answer({
        ...describe(id),
        payment_link: { link, payment_link_id: random('plink') },
      });
    },
    retrieve: ({ id }) => (payments.has(id) ? answer(describe(id)) : UNKNOWN),
    cancel({ id }) {
      if (!payments.has(id)) {
        return UNKNOWN;
      }
      if (!CANCELLABLE.includes(payments.get(id).status)) {
        return refusal(400, 'IR_16', 'You cannot cancel this payment');
      }
      setStatus(id, 'cancelled');
      return answer(describe(id));
    },
    refund({ body }) {
      const { payment_id: paymentId, refund_id: id = random('ref') } = body;
      const payment = payments.get(paymentId);
      if (!payment) {
        return UNKNOWN;
      }
      const left = refundsOf(paymentId)
        .filter(refund => refund.status !== 'failed')
        .reduce((rest, { amount }) => rest - amount, payment.amount_received);
      const { amount = payment.amount } = body;
      if (amount > left) {
        return refusal(400, 'IR_13', 'The refund exceeds the amount captured');
      }
      if (refunds.has(id)) {
        return REPEAT;
      }
      refunds.set(id, {
        refund_id: id,
        payment_id: paymentId,
        amount,
        currency: payment.currency,
        status: merchant.refundStatus,
        connector: 'stand_in',
        created_at: timestamp(),
      });
      return answer(refunds.get(id));
    },
    retrieveRefund: ({ id }) =>
      refunds.has(id) ? answer(refunds.get(id)) : UNKNOWN,
  };

  /** The webhook for a payment's or a refund's id. */
  const event = (id, type) => ({
    merchant_id: merchantId,
    event_id: random('evt'),
    event_type: type,
    timestamp: timestamp(),
    content: refunds.has(id)
      ? { type: 'refund_details', object: refunds.get(id) }
      : { type: 'payment_details', object: describe(id) },
  });

  /** Posts a webhook, and resolves to the status that it was answered with. */
  async function deliver(
    webhook,
    { url = merchant.webhookUrl, key = merchant.webhookKey } = {},
  ) {
    const bytes = Buffer.from(JSON.stringify(webhook));
    const signature = createHmac('sha512', key).update(bytes).digest('hex');
    const headers = {
      'Content-Type': 'application/json',
      'X-Webhook-Signature-512': signature,
    };
    return (await httpClient().post(url, bytes, { headers })).status;
  }

  const merchant = {
    apiKey: random('snd'),
    webhookKey: random('hash'),
    profileId: null,
    webhookUrl: null,
    refundStatus: 'succeeded',
    ...keys,
    api,
    payments,
    refunds,
    event,
    deliver,
    /** The card's outcome: succeeded, failed or processing. */
    async settle(id, status) {
      setStatus(id, status);
      if (merchant.webhookUrl) {
        // The real one does not fail a payment for want of a listener either.
        await deliver(event(id, `payment_${status}`)).catch(() => {});
      }
    },
  };
  return merchant;
}
