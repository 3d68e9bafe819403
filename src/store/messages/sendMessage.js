import { toInstant } from '@footround/domain/days';
import {
  assertLinksSurvive,
  mailtoLink,
  outgoingText,
  smsLink,
} from '@footround/domain/messages/links';
import { textObstacle } from '@footround/domain/messages/obstacles';
import { addressOf } from '@footround/domain/messages/recipients';
import { RuleError } from '@footround/domain/RuleError';
import { beginHandover, dropHandover, logHandover } from './log.js';
import { readyMessage } from './readyMessages.js';

const LINKS = { sms: smsLink, email: mailtoLink };

// Works from the stored records, since those on screen may have changed.
async function checkAndHold(tx, { about, platform, ...chosen }) {
  const ready = await readyMessage(tx, about);
  const { recipient } = ready;
  const { channel = ready.channel, body: text = ready.body } = chosen;
  const body = outgoingText(text, channel, platform);

  const obstacle = ready.blocked ?? textObstacle(body);
  if (obstacle) {
    throw new RuleError(obstacle.code, obstacle.reason);
  }
  if (!recipient.channels.includes(channel)) {
    const lacking = channel === 'sms' ? 'mobile number' : 'e-mail address';
    throw new RuleError('no_address', `${recipient.name} has no ${lacking}.`);
  }
  assertLinksSurvive(text, channel, platform);

  const message = {
    id: tx.newId(),
    patientId: about.patientId,
    template: about.template,
    appointmentId: about.appointmentId,
    visitAt: (await tx.get('appointment', about.appointmentId))?.start,
    invoiceId: about.invoiceId,
    recommendationId: about.recommendationId,
    channel,
    body,
    recipientName: recipient.name,
    recipientAddress: addressOf(recipient, channel),
    sentAt: toInstant(tx.now()),
  };
  await beginHandover(tx, message);
  return { message, subject: outgoingText(ready.subject, channel, platform) };
}

async function handOver(sharing, { message, subject }) {
  const { channel, body, recipientAddress: address } = message;
  if (channel === 'other') {
    const outcome = await sharing.share({ message: body, title: subject });
    return outcome === 'shared';
  }
  await sharing.openUrl(
    LINKS[channel]({ address, subject, body }, sharing.platform),
  );
  return true;
}

/**
 * The one way out for a message to a patient, carer or payer. It checks consent,
 * opens the other app and logs the exact text. `about` is as for readyMessages;
 * `body` and `channel` replace the ready ones if given.
 *
 * Resolves to the log entry, or null if the share sheet was cancelled.
 */
export async function sendMessage({ store, device }, { about, body, channel }) {
  const { sharing } = device;
  const { platform } = sharing;
  const held = await store.act(checkAndHold, {
    about,
    body,
    channel,
    platform,
  });
  let opened = false;
  try {
    opened = await handOver(sharing, held);
  } finally {
    if (!opened) {
      await store.act(dropHandover, held.message);
    }
  }
  return opened ? store.act(logHandover, held.message) : null;
}
