import { randomUUID } from 'node:crypto';
import { describeProblem } from '@footround/domain/fields';
import { reversibleMinor } from '@footround/domain/invoices/balance';
import {
  checkRefund,
  gatewayAccount,
  lateness,
  refundRequest,
} from '@footround/domain/invoices/cards';
import { aWrite } from '../builders.js';

async function record(practice, fields) {
  const payment = {
    id: randomUUID(),
    method: 'card',
    at: new Date().toISOString(),
    providerRef: randomUUID(),
    ...fields,
  };
  await practice.push([aWrite('payment', payment)], {
    device: 'server',
    fromGateway: true,
  });
  return payment;
}

/**
 * The in-memory backend's card calls. Set `available` to false for a server
 * with no gateway. `pay` is a payer finishing at the gateway.
 */
export function memoryCards({ url, answer, refusal }) {
  const connected = new Map();

  function describe(practice) {
    const held = connected.get(practice);
    return answer({
      available: cards.available,
      webhookUrl: `${url}/card-webhooks/${practice.practitionerId}`,
      account: held
        ? {
            keyEnding: held.apiKey.slice(-4),
            profileId: held.profileId,
            webhooks: Boolean(held.webhookKey),
            problem: cards.problem,
          }
        : null,
    });
  }

  async function refund({ session: { practice }, id, body }) {
    const payment = practice.data('payment', id);
    const { data: asked, error } = refundRequest.safeParse(body);
    if (error) {
      return refusal(400, 'invalid', describeProblem(error));
    }
    if (!payment) {
      return refusal(404, 'not_found', 'There is no such payment.');
    }
    if (!practice.data('payment', asked.id)) {
      const leftMinor = reversibleMinor(payment, practice.all('payment'));
      const amountMinor = asked.amountMinor ?? leftMinor;
      const { currency } = practice.data('invoice', payment.invoiceId);
      try {
        checkRefund({ payment, leftMinor, amountMinor, currency });
      } catch ({ code, message }) {
        return refusal(422, code, message);
      }
      await record(practice, {
        id: asked.id ?? randomUUID(),
        invoiceId: payment.invoiceId,
        amountMinor: -amountMinor,
        reversesId: id,
        reversalKind: 'refund',
        reason: asked.reason,
      });
    }
    return answer({ status: 'succeeded' });
  }

  const cards = {
    available: true,
    problem: null,
    pay: (practice, invoiceId, amountMinor) =>
      record(practice, {
        invoiceId,
        amountMinor,
        late: lateness(practice.data('invoice', invoiceId), amountMinor),
      }),
    routes: {
      'GET /card-gateway': ({ session }) => describe(session.practice),
      'PUT /card-gateway': ({ session, body }) => {
        const { data, error } = gatewayAccount.safeParse(body);
        if (error) {
          return refusal(400, 'invalid', describeProblem(error));
        }
        connected.set(session.practice, data);
        return describe(session.practice);
      },
      'DELETE /card-gateway': ({ session }) => {
        connected.delete(session.practice);
        return describe(session.practice);
      },
      'POST /payments/:id/refund': refund,
    },
  };
  return cards;
}
