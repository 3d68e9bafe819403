import express from 'express';
import { listen } from '../../server/src/http/listen.js';
import { cardPage, isOpen } from './cardPage.js';
import { createMerchant, refusal } from './merchant.js';

const OPERATIONS = {
  create: ['post', '/payments'],
  retrieve: ['get', '/payments/{payment_id}'],
  cancel: ['post', '/payments/{payment_id}/cancel'],
  refund: ['post', '/refunds'],
  retrieveRefund: ['get', '/refunds/{refund_id}'],
};

/**
 * A stand-in for the card gateway, on loopback. `calls` lists what it was asked
 * and what it answered. While `down` is set it drops every connection.
 * `beforeAnswering(call)` runs once a call has taken effect, and loses the
 * answer by resolving to 'lose'.
 */
export async function startCardGateway({ port = 0 } = {}) {
  const app = express();
  const listener = await listen(app, { host: '127.0.0.1', port });
  const merchants = [];

  const gateway = {
    url: `http://127.0.0.1:${listener.port}`,
    calls: [],
    down: false,
    beforeAnswering: null,
    addMerchant(keys) {
      merchants.push(createMerchant(gateway.url, keys));
      return merchants.at(-1);
    },
    close: listener.drain,
  };

  app.use((req, res, next) => (gateway.down ? res.destroy() : next()));

  for (const [operation, [method, path]] of Object.entries(OPERATIONS)) {
    app[method](
      path.replace(/{.*}/, ':id'),
      express.json(),
      async (req, res) => {
        const { body, query, params } = req;
        const merchant = merchants.find(
          each => each.apiKey === req.get('api-key'),
        );
        const answer = merchant
          ? merchant.api[operation]({ id: params.id, body })
          : refusal(
              401,
              'IR_01',
              'API key not provided or invalid API key used',
            );
        const call = {
          operation,
          method,
          path,
          query,
          body,
          ...structuredClone(answer),
        };
        gateway.calls.push(call);
        if ((await gateway.beforeAnswering?.(call)) === 'lose') {
          res.destroy();
        } else {
          res.status(call.status).json(call.data);
        }
      },
    );
  }

  app.all('/card-page/:id', express.urlencoded(), async (req, res) => {
    const { id } = req.params;
    const merchant = merchants.find(each => each.payments.has(id));
    const payment = merchant?.payments.get(id);
    if (!payment) {
      res.sendStatus(404);
    } else if (req.method === 'POST') {
      if (req.body?.outcome && isOpen(payment)) {
        await merchant.settle(id, req.body.outcome);
      }
      res.redirect(303, `${payment.return_url}?status=${payment.status}`);
    } else {
      res.send(cardPage(payment));
    }
  });

  return gateway;
}
