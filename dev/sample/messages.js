import { toInstant } from '@footround/domain/days';
import {
  addressObstacle,
  patientObstacle,
} from '@footround/domain/messages/obstacles';
import { fillPlaceholders } from '@footround/domain/messages/placeholders';
import {
  addressOf,
  recipientsFor,
} from '@footround/domain/messages/recipients';
import { TEMPLATES } from '@footround/domain/messages/templates';
import { PRACTICE } from './practice.js';

// Only a server can make an invoice's links, so their lines are left out.
const wordingFor = template =>
  TEMPLATES[template].body.replace(/^.* link}\n/gm, '');

/** A logged message, if the patient has agreed to them and can get one. */
export function* messageTo(
  patient,
  { chance, write },
  { at, template, facts, ...about },
) {
  const [recipient] = recipientsFor(patient, facts.invoice);
  if (patientObstacle(patient) || addressObstacle(recipient)) {
    return;
  }
  const [channel] = recipient.channels;
  yield write('message', at, {
    ...about,
    id: chance.id(),
    patientId: patient.id,
    template,
    channel,
    recipientName: recipient.name,
    recipientAddress: addressOf(recipient, channel),
    body: fillPlaceholders(template, wordingFor(template), {
      ...facts,
      patient,
      recipient,
      practice: PRACTICE,
    }),
    sentAt: toInstant(at),
  });
}
