import {
  TEMPLATE_KINDS,
  TEMPLATES,
  wordingOf,
} from '@footround/domain/messages/templates';
import { defineQuery } from '../defineQuery.js';

/** The wording in use for each kind of message. */
export const wordings = defineQuery(['messageTemplate'], async db => {
  const saved = await db.byId('messageTemplate', TEMPLATE_KINDS);
  return Object.fromEntries(
    TEMPLATE_KINDS.map(kind => [kind, wordingOf(kind, saved)]),
  );
});

/** The standard wording is not stored, so that it follows the app's updates. */
export async function saveWording(tx, { kind, body }) {
  if (body !== TEMPLATES[kind].body) {
    await tx.save('messageTemplate', { id: kind, body });
  } else if (await tx.get('messageTemplate', kind)) {
    await tx.remove('messageTemplate', kind);
  }
}
