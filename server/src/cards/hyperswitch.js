// The one place that knows the gateway's API, which is Hyperswitch's.
import { createHmac, timingSafeEqual } from 'node:crypto';
import axios from 'axios';
import { z } from 'zod';
import { isSecureUrl } from '../settings.js';
import { GatewayError } from './GatewayError.js';

const TIMEOUT_MS = 10_000;
const ANSWER_BYTES = 2 ** 20;
const ID_LENGTH = 30;
const [ALREADY_EXISTS, UNKNOWN, WRONG_STATE] = ['HE_01', 'HE_02', 'IR_16'];

// Any other status may yet take the payer's money, so it counts as processing.
const PAYMENT_STATES = {
  requires_payment_method: 'open',
  requires_confirmation: 'begun',
  requires_customer_action: 'begun',
  succeeded: 'paid',
  partially_captured: 'paid',
  failed: 'declined',
  cancelled: 'closed',
  cancelled_post_capture: 'closed',
  expired: 'closed',
};

// A time with no zone is in UTC.
const time = z
  .string()
  .nullish()
  .transform(given => Date.parse(given?.replace(/T[\d:.]+$/, '$&Z')) || null);

const refundAnswer = z
  .object({
    refund_id: z.string(),
    amount: z.int(),
    status: z.string(),
    created_at: time,
  })
  .transform(({ refund_id: id, amount, status, created_at: at }) => ({
    id,
    amountMinor: amount,
    state: ['succeeded', 'failed'].includes(status) ? status : 'pending',
    at,
  }));

const paymentAnswer = z
  .object({
    status: z.string(),
    amount: z.int(),
    amount_received: z.int().nullish(),
    currency: z.string(),
    created: time,
    modified_at: time,
    payment_link: z.object({ link: z.string().refine(isSecureUrl) }).nullish(),
    refunds: z.array(refundAnswer).nullish(),
  })
  .transform(answer => ({
    state: PAYMENT_STATES[answer.status] ?? 'processing',
    amountMinor: answer.amount,
    receivedMinor: answer.amount_received ?? answer.amount,
    currency: answer.currency,
    // A refund modifies its payment, and so hides when it was paid.
    at: (!answer.refunds?.length && answer.modified_at) || answer.created,
    cardPage: answer.payment_link?.link,
    refunds: answer.refunds ?? [],
  }));

const codeOf = ({ data }) => data?.error?.code ?? data?.code;

function read(schema, answer) {
  const { status, data } = answer;
  const parsed = status === 200 && schema.safeParse(data);
  if (parsed.success) {
    return parsed.data;
  }
  const detail = `${status} ${codeOf(answer) ?? 'unreadable'}`;
  if (status === 401 || status === 403) {
    throw new GatewayError('gateway_key_refused', detail);
  }
  const refused = [400, 404, 412, 422].includes(status) && codeOf(answer);
  throw new GatewayError(refused ? 'gateway_refused' : 'gateway_down', detail);
}

/** An id of the gateway's form, the same for the same parts, and unguessable. */
export const gatewayId = (keys, prefix, parts) =>
  `${prefix}_${keys.uuid('gateway id', [prefix, ...parts]).replaceAll('-', '')}`.slice(
    0,
    ID_LENGTH,
  );

/** Calls as one merchant. Each may throw a GatewayError. */
export function hyperswitch(baseURL, { apiKey, profileId, webhookKey }) {
  const http = axios.create({
    baseURL,
    headers: { 'api-key': apiKey },
    maxRedirects: 0,
    maxContentLength: ANSWER_BYTES,
    proxy: false,
    validateStatus: null,
  });
  const call = (method, url, data) =>
    http
      .request({ method, url, data, signal: AbortSignal.timeout(TIMEOUT_MS) })
      .catch(error => {
        throw new GatewayError('gateway_down', error.code);
      });

  return {
    /** The payment as it stands, or null if the gateway has none by that id. */
    async retrieve(id) {
      const answer = await call('get', `/payments/${id}?force_sync=true`);
      return codeOf(answer) === UNKNOWN ? null : read(paymentAnswer, answer);
    },

    /** The address of a new payment's card page, or null if the id is taken. */
    async create({ id, amountMinor, currency, number, returnUrl, lastsMs }) {
      const answer = await call('post', '/payments', {
        payment_id: id,
        amount: amountMinor,
        currency,
        description: `Invoice ${number}`,
        capture_method: 'automatic',
        payment_link: true,
        return_url: returnUrl,
        session_expiry: lastsMs / 1000,
        profile_id: profileId ?? undefined,
      });
      const withPage = paymentAnswer.refine(payment => payment.cardPage);
      return codeOf(answer) === ALREADY_EXISTS
        ? null
        : read(withPage, answer).cardPage;
    },

    /** Does nothing to a payment that is processing or has ended. */
    async cancel(id) {
      const answer = await call('post', `/payments/${id}/cancel`, {});
      if (codeOf(answer) !== WRONG_STATE) {
        read(z.unknown(), answer);
      }
    },

    async retrieveRefund(id) {
      const answer = await call('get', `/refunds/${id}`);
      return codeOf(answer) === UNKNOWN ? null : read(refundAnswer, answer);
    },

    async refund({ id, paymentId, amountMinor }) {
      const answer = await call('post', '/refunds', {
        refund_id: id,
        payment_id: paymentId,
        amount: amountMinor,
      });
      return read(refundAnswer, answer);
    },

    signedWebhook(bytes, headers) {
      if (!webhookKey) {
        return false;
      }
      const right = createHmac('sha512', webhookKey).update(bytes).digest();
      const given = Buffer.from(
        headers['x-webhook-signature-512'] ?? '',
        'hex',
      );
      return given.length === right.length && timingSafeEqual(given, right);
    },
  };
}

export const GATEWAY_ID = new RegExp(`^\\w{${ID_LENGTH}}$`);

/** The payment that a webhook is about, or null. Nothing else in it is trusted. */
export function webhookPaymentId(bytes) {
  try {
    return JSON.parse(bytes).content.object.payment_id.match(GATEWAY_ID)[0];
  } catch {
    return null;
  }
}
