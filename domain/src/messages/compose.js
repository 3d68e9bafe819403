import { addressObstacle, messageObstacle, textObstacle } from './obstacles.js';
import { fillPlaceholders } from './placeholders.js';
import { recipientsFor } from './recipients.js';
import { TEMPLATES, wordingOf } from './templates.js';

export const MINUTES_LATE = [10, 15, 20, 30, 45, 60];
export const USUAL_MINUTES_LATE = 15;

/**
 * A message ready to send.
 * - `about`: `{ template, to, minutesLate }` and the ids of its records. With no
 *   `template` the text is empty. `to` is a recipient's role.
 * - `facts`: those records, the `practice`, its saved `templates`, and `now`.
 *
 * `blocked` is why it cannot be sent at all. `notReady` is why it cannot be sent
 * in one tap, which the practitioner may still get round by hand.
 */
export function composeMessage(about, facts) {
  const { template: kind, to, minutesLate = USUAL_MINUTES_LATE } = about;
  const { patient, practice, invoice, templates } = facts;
  const recipients = recipientsFor(patient, invoice);
  const recipient = recipients.find(({ role }) => role === to) ?? recipients[0];
  const fill = wording =>
    fillPlaceholders(kind, wording, { ...facts, recipient, minutesLate });
  const body = kind ? fill(wordingOf(kind, templates)) : '';
  const blocked = messageObstacle(kind, facts);

  return {
    about,
    patient,
    recipients,
    recipient,
    channel: recipient.channels[0],
    subject: kind
      ? fill(`{practice}: ${TEMPLATES[kind].subject}`)
      : practice.practiceName,
    body,
    blocked,
    notReady: blocked ?? addressObstacle(recipient) ?? textObstacle(body),
  };
}
