import { MINUTE_MS } from '@footround/domain/days';
import { startCardGateway } from '../cardGateway/startCardGateway.js';
import { billingPractice } from './billingScene.js';
import { startTestServer } from './testServer.js';

/**
 * Call at the top of a test file. Before each test the scene holds a fresh
 * `server` and `gateway`, a connected `practice` and its `merchant`, and an
 * `invoice` for £55. Webhooks are sent only by `notify`.
 */
export function cardScene() {
  const scene = {
    /** Moves the clock on, and runs the jobs that are then due. */
    async wait(ms = 2 * MINUTE_MS) {
      scene.server.clock.advance(ms);
      await scene.server.runJobs();
    },
    /** Pays at the gateway, telling the server nothing. Gives the attempt's id. */
    async payAtGateway(invoice = scene.invoice, status = 'succeeded') {
      const id = await invoice.startCard();
      await scene.merchant.settle(id, status);
      return id;
    },
    /** Loses the gateway's next answer to this operation, after it has acted. */
    loseAnswerTo(name) {
      scene.gateway.beforeAnswering = ({ operation }) => {
        if (operation === name) {
          scene.gateway.beforeAnswering = null;
          return 'lose';
        }
      };
    },
    statuses: () =>
      [...scene.merchant.payments.values()].map(each => each.status),
  };

  beforeEach(async () => {
    const gateway = await startCardGateway();
    const server = await startTestServer({ CARD_GATEWAY_URL: gateway.url });
    const practice = await billingPractice(server);
    Object.assign(scene, await practice.connect(gateway), {
      gateway,
      server,
      practice,
      invoice: await practice.issue(),
    });
  });
  afterEach(() => Promise.all([scene.server.close(), scene.gateway.close()]));

  return scene;
}
