// node test/formats/writeFixture.js test/formats/N
// Freezes what today's code stores, as format N, for every later version to open.
import assert from 'node:assert/strict';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { parentsOf, TYPE_NAMES } from '@footround/domain/records/types';
import { samplePractice } from '../../dev/sample/samplePractice.js';
import { startVisit } from '../../src/store/diary/actions.js';
import { openDraftSession } from '../../src/store/notes/draftSession.js';
import { aWrite } from '../builders.js';
import {
  copyOf,
  recordsOnPhone,
  recordsOnServer,
} from '../simulation/copies.js';
import { DATABASES, startPhoneIn, startServerIn } from './installation.js';

const folder = process.argv[2];
const now = Date.now();
const at = new Date(now).toISOString();

/** The sample practice, cut down to two patients with many details and two who owe. */
function fewPatients(practitionerId) {
  const writes = [...samplePractice({ practitionerId, now })];
  const paid = writes.map(
    ({ type, data }) => type === 'payment' && data.invoiceId,
  );
  const owing = writes
    .filter(({ id, data }) => data.status === 'issued' && !paid.includes(id))
    .slice(0, 2);
  const kept = new Set();
  const isWanted = ({ type, id, data }) =>
    type === 'patient'
      ? ['Harold Pugh', 'Siân O’Neill'].includes(
          `${data.firstName} ${data.lastName}`,
        ) || owing.some(invoice => invoice.data.patientId === id)
      : parentsOf(type, data).every(parent => kept.has(parent.id));
  return writes.filter(write => isWanted(write) && kept.add(write.id));
}

const otherTypes = patientId => [
  aWrite('messageTemplate', { id: 'reminder', body: 'See you tomorrow.' }),
  aWrite('noteTemplate', { id: 'verruca', name: 'Verruca', plan: 'Review.' }),
  aWrite('phraseList', { id: 'plan', phrases: ['File weekly.'] }),
  aWrite('timeOff', { id: 'away', start: at, end: at, reason: 'Dentist' }),
  aWrite('recommendation', { id: 'cream', patientId, title: 'Heel balm' }),
  aWrite('snooze', { id: `dueBack:${patientId}`, patientId }),
  aWrite('conflict', {
    id: 'dropped-alert',
    kind: 'alerts',
    patientId,
    recordId: patientId,
    lost: JSON.stringify({ alerts: ['diabetes'], alertDetails: {} }),
    at,
  }),
];

await mkdir(folder);
const server = await startServerIn(folder);
const account = await server.signIn('meera@example.com');
const { practitionerId } = account;
const writes = fewPatients(practitionerId);
const visit = writes.find(({ data }) => data.status === 'booked').data;
await account.push([...writes, ...otherTypes(visit.patientId)]);

// The phone is left with a queued write and an autosaved draft.
const phone = await startPhoneIn(folder, server, { practitionerId });
await phone.tokens.save(account);
await phone.sync();
await phone.store.act(startVisit, visit.id);
const draft = { id: visit.id, subjective: 'Typed, and only autosaved.' };
const session = await openDraftSession(phone, visit);
session.change(() => ({ subjective: draft.subjective }));
await session.autosave();

const held = {
  practitionerId,
  draft,
  secureStorage: Object.fromEntries(phone.device.secureStorage.values),
  keyValue: Object.fromEntries(phone.device.keyValue.values),
  onPhone: await copyOf(phone, recordsOnPhone),
  onServer: await copyOf(server, recordsOnServer),
};
await phone.store.close();
await server.close();
for (const type of TYPE_NAMES) {
  assert(held.onServer[type].length, `The fixture needs a ${type}`);
}

await writeFile(
  path.join(folder, 'held.json.gz'),
  gzipSync(JSON.stringify(held)),
);
for (const name of DATABASES) {
  const file = path.join(folder, name);
  await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
  await rm(file);
}
