// What Settings does with a practitioner's gateway account.
import { HttpError } from '../http/HttpError.js';
import {
  forgetAccount,
  gatewayOf,
  readAccount,
  storeAccount,
} from './accounts.js';
import { PAYABLE, UNDER_WAY } from './attempts.js';
import { gatewayId, hyperswitch } from './hyperswitch.js';
import { reconcile, withdraw } from './reconcile.js';
import { beginRecovery } from './recovery.js';
import { webhookUrl } from './webhook.js';

/** Never gives the keys back. */
export async function describeConnection(services, practitionerId) {
  const account = await readAccount(services, practitionerId);
  return {
    available: Boolean(services.config.cardGatewayUrl),
    webhookUrl: webhookUrl(services, practitionerId),
    account: account && {
      keyEnding: account.apiKey.slice(-4),
      profileId: account.profileId,
      webhooks: Boolean(account.webhookKey),
      problem: account.problem,
    },
  };
}

async function endAttempt(services, gateway, attempt) {
  let found = await reconcile(services, gateway, attempt);
  if (PAYABLE.includes(found?.state)) {
    found = await withdraw(services, gateway, attempt);
  }
  const refunding = found?.refunds.some(({ state }) => state === 'pending');
  if (refunding || UNDER_WAY.includes(found?.state)) {
    throw new HttpError(
      409,
      'card_payment_under_way',
      'A card payment or refund is going through. Try again once it shows on its invoice.',
    );
  }
}

/** Once the old keys are gone, money paid under them could never be seen. */
async function endAttemptsUnknownTo(successor, services, practitionerId) {
  const gateway = await gatewayOf(services, practitionerId);
  const { db } = services;
  const refunding = db('cardRefunds')
    .where({ practitionerId, state: 'pending' })
    .select('attemptId');
  const attempts = await db('cardAttempts')
    .where({ practitionerId })
    .where(live =>
      live
        .whereIn('state', [...PAYABLE, 'processing'])
        .orWhereIn('id', refunding),
    );
  for (const attempt of gateway ? attempts : []) {
    if (!(await successor?.retrieve(attempt.id))) {
      await endAttempt(services, gateway, attempt).catch(error => {
        // A key that has been revoked must not hold its owner here.
        if (error.code !== 'gateway_key_refused') {
          throw error;
        }
      });
    }
  }
}

export async function connect(services, practitionerId, account) {
  const { config, keys, records } = services;
  if (!config.cardGatewayUrl) {
    throw new HttpError(
      409,
      'cards_off',
      'This server has no card gateway. Ask whoever runs it to add one.',
    );
  }
  const gateway = hyperswitch(config.cardGatewayUrl, account);
  // No such payment exists, but only a good key is told so.
  await gateway.retrieve(gatewayId(keys, 'pay', ['key check']));
  await endAttemptsUnknownTo(gateway, services, practitionerId);
  await storeAccount(services, practitionerId, account);

  // Skipped numbers mean a restore, whose backup may have lacked this practice.
  const practice = await records.read(practitionerId).practice();
  if (practice?.numberFloor) {
    await beginRecovery(services, practitionerId, 0);
  }
}

export async function disconnect(services, practitionerId) {
  await endAttemptsUnknownTo(null, services, practitionerId);
  await forgetAccount(services, practitionerId);
}
