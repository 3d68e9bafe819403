// What the phones and the server were seen to hold while a schedule ran.
import assert from 'node:assert/strict';
import { recordsOnPhone, recordsOnServer } from './copies.js';

export const extractMarkers = text => text.match(/<\d+>/g) ?? [];

export function createWitness() {
  let lockedNotes = new Map();
  let lockedAtBackup = new Map();
  const witness = {
    /** Each record that a phone said was saved, as `{ phone, type, data, isDiscarded? }`. */
    saves: [],
    /** `type/id` of each record that a user removed. */
    removedKeys: new Set(),
    /** Markers that may be absent: discarded on purpose, or lost with the server. */
    ignoredMarkers: new Set(),
    ignoreMarkers: text =>
      extractMarkers(text).forEach(marker =>
        witness.ignoredMarkers.add(marker),
      ),
    /** Each `{ id, number }` that a phone has shown as confirmed. */
    confirmedNumbers: new Map(),
    links: new Set(),
    /** The invoices that some phone held unconfirmed when the server was lost. */
    unconfirmedAtRestore: new Set(),

    async watchPhone({ store }) {
      const confirmed = await store.read(db =>
        db.records('SELECT data FROM invoices WHERE numberConfirmed'),
      );
      for (const { id, number, paymentLinkUrl } of confirmed) {
        witness.confirmedNumbers.set(id + number, { id, number });
        if (paymentLinkUrl) {
          witness.links.add(paymentLinkUrl);
        }
      }
    },

    async watchServer(server) {
      for (const note of await recordsOnServer(server, 'note')) {
        if (note.status === 'locked') {
          const signed = { ...note, addenda: [] };
          const first = lockedNotes.get(note.id) ?? signed;
          assert.deepEqual(signed, first, `Locked note ${note.id} changed`);
          lockedNotes.set(note.id, signed);
        }
      }
    },
    backedUp() {
      lockedAtBackup = new Map(lockedNotes);
    },
    async beforeRestore({ server, phones }) {
      const onPhones = async type =>
        (
          await Promise.all(phones.map(phone => recordsOnPhone(phone, type)))
        ).flat();
      const held = await onPhones('conflict');
      // A conflict that no phone has pulled yet has no one to put it back.
      for (const { id, lost } of await recordsOnServer(server, 'conflict')) {
        if (!held.some(conflict => conflict.id === id)) {
          witness.ignoreMarkers(lost);
        }
      }
      // Nor can the server hold to a lock until a phone has brought it back.
      lockedNotes = new Map(lockedAtBackup);
      for (const { id, numberConfirmed } of await onPhones('invoice')) {
        if (!numberConfirmed) {
          witness.unconfirmedAtRestore.add(id);
        }
      }
    },
  };
  return witness;
}
