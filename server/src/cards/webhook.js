import { recordId } from '@footround/domain/fields';
import { HttpError } from '../http/HttpError.js';
import { gatewayOf } from './accounts.js';
import { attemptRow } from './attempts.js';
import { webhookPaymentId } from './hyperswitch.js';
import { reconcile } from './reconcile.js';

export const webhookUrl = ({ config }, practitionerId) =>
  `${config.publicUrl}/card-webhooks/${practitionerId}`;

/** A signed webhook is only a prompt to ask the gateway. */
export async function receiveWebhook(services, practitionerId, bytes, headers) {
  const gateway =
    recordId.safeParse(practitionerId).success &&
    (await gatewayOf(services, practitionerId));
  if (!gateway || !gateway.signedWebhook(bytes, headers)) {
    throw new HttpError(401, 'bad_signature', 'The signature is not right.');
  }
  const id = webhookPaymentId(bytes);
  const row = () => attemptRow(services.db, { practitionerId, id });
  const attempt = id && (await row().first());
  // The merchant may take payments that are nothing to do with an invoice here.
  if (attempt) {
    // The gateway may never send this again, so the poll is told first.
    await row().update({ checkAt: services.now() });
    await reconcile(services, gateway, attempt);
  }
}
