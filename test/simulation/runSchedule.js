import assert from 'node:assert/strict';
import { RuleError } from '@footround/domain/RuleError';
import { openLink } from '../../server/src/invoices/paymentLink.js';
import { savePractice } from '../../src/store/practice/practice.js';
import { refusedWrites } from '../../src/store/practice/queue.js';
import { aPractice } from '../builders.js';
import { copyOf, recordsOnPhone, recordsOnServer } from './copies.js';
import { ACTIONS } from './actions.js';
import { createNetwork } from './network.js';
import * as invariants from './invariants.js';
import { startSimulatedPhone } from './simulatedPhone.js';
import { startSimulatedServer } from './simulatedServer.js';
import { createWitness } from './witness.js';

const STEP_MS = 4000;
const OUTAGE_MS = 4 * 60 * 60 * 1000;
// Every schedule starts from a small practice, so that phones meet on its records.
const OPENING = [
  ...['addPatient', 'addPatient', 'book', 'book', 'book', 'start', 'start'],
  ...['lockNote', 'writeNote', 'issue', 'pay', 'draftInvoice'],
];

async function openWorld(directory, phoneCount) {
  const clock = {
    time: Date.parse('2027-03-16T09:00Z'),
    now: () => clock.time,
  };
  const server = await startSimulatedServer(directory, clock.now);
  const network = createNetwork(server);
  const world = {
    clock,
    server,
    network,
    witness: createWitness(),
    phones: [],
  };
  for (const name of ['a', 'b', 'c'].slice(0, phoneCount)) {
    world.phones.push(await startSimulatedPhone(name, world));
  }
  return { ...world, markerCount: 0 };
}

async function act(world, { phone, action, choice }) {
  const { witness } = world;
  const marker = `<${(world.markerCount += 1)}>`;
  const saves = [];
  const discarded = [];
  const removedKeys = [];

  async function watched(tx) {
    async function saveAll(type, list) {
      const saved = await tx.saveAll(type, list);
      saves.push(...saved.map(data => ({ phone: phone.name, type, data })));
      return saved;
    }
    async function remove(type, id) {
      discarded.push((await tx.get(type, id))?.subjective ?? '');
      removedKeys.push(`${type}/${id}`);
      await tx.remove(type, id);
    }
    async function pick(table, condition = 'true') {
      const found = await tx.records(
        `SELECT data FROM ${table} WHERE ${condition} ORDER BY id`,
      );
      if (!found.length) {
        throw new RuleError('missing', 'There is nothing to do this to');
      }
      return found[choice % found.length];
    }
    const save = async (type, fields) => (await saveAll(type, [fields]))[0];
    await ACTIONS[action](
      { ...tx, save, saveAll, remove },
      { pick, marker, choice },
    );
    return true;
  }

  try {
    if (await phone.act(watched)) {
      witness.saves.push(...saves);
      discarded.forEach(witness.ignoreMarkers);
      removedKeys.forEach(key => witness.removedKeys.add(key));
    }
  } catch (error) {
    // The app said no, as it would on screen.
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
}

async function discardRefusedWrite({ witness }, { phone }) {
  const write = await phone.discardRefusedWrite();
  if (write) {
    const matchesWrite = save =>
      save.phone === phone.name &&
      save.type === write.type &&
      save.data.id === write.id;
    // The save stays listed: a delayed duplicate of its request can still apply it.
    for (const save of witness.saves.filter(matchesWrite)) {
      save.isDiscarded = true;
    }
  }
}

const STEPS = {
  act,
  discardRefusedWrite,
  async sync({ witness }, { phone, fates }) {
    await phone.sync(fates);
    await witness.watchPhone(phone);
  },
  deliverLate: ({ network }, { choice }) => network.deliverLate(choice),
  kill: (world, { phone, writes }) => phone.killAfter(writes),
  wrongClock: (world, { phone, ms }) => phone.setClockError(ms),
  wait({ clock }, { ms }) {
    clock.time += ms;
  },
  backUp: ({ server, witness }) => server.backUp().then(witness.backedUp),
  async restore(world) {
    await world.witness.beforeRestore(world);
    world.clock.time += OUTAGE_MS;
    await world.server.restore();
  },
};

async function take(world, { kind, phone = 0, ...step }) {
  const { clock, phones, network, server, witness } = world;
  clock.time += STEP_MS;
  await STEPS[kind](world, { ...step, phone: phones[phone % phones.length] });
  await network.drain();
  if (kind !== 'act') {
    await witness.watchServer(server);
  }
}

async function syncUntilQuiet(world) {
  const standing = () =>
    Promise.all(
      world.phones.map(async ({ store }) => [
        store.sync.state().cursor,
        await store.sync.counts(),
      ]),
    ).then(JSON.stringify);

  // The first round may only finish syncs that were waiting on a late reply.
  for (let round = 0, quiet = false; round < 2 || !quiet; round++) {
    assert(round < 10, 'The phones never stop syncing');
    const before = await standing();
    for (const phone of world.phones.keys()) {
      await take(world, { kind: 'sync', phone });
    }
    const allWell = world.phones.every(phone => phone.lastSyncWentWell);
    quiet = allWell && before === (await standing());
  }
}

async function settleAndCheck(world) {
  const { phones, network, server, witness } = world;
  phones.forEach(phone => phone.killAfter(Infinity));
  while (network.hasLateRequests()) {
    await take(world, { kind: 'deliverLate', choice: 0 });
  }
  await syncUntilQuiet(world);

  const refused = {};
  for (const { name, store } of phones) {
    assert.equal((await store.sync.counts()).waiting, 0, 'A write is stuck');
    refused[name] = await store.read(refusedWrites, 1000);
  }
  const copy = await copyOf(server, recordsOnServer);
  invariants.assertNothingLost(copy, witness, refused);
  invariants.assertNothingDoubled(copy, witness);
  invariants.assertNumbersStand(copy, witness);
  invariants.assertMoneyAddsUp(copy);
  invariants.assertRecordsFit(copy);
  invariants.assertCancellationsFollowDeletions(copy, server.deletedPatientIds);
  for (const link of witness.links) {
    await openLink(server.services, link.split('/').at(-1));
  }

  for (const phone of phones) {
    for (const write of refused[phone.name]) {
      await phone.store.sync.discard(write);
    }
    invariants.assertCopiesAgree(await copyOf(phone, recordsOnPhone), copy);
  }
}

/** Runs one schedule in `directory`, and throws if an invariant is violated. */
export async function runSchedule(directory, { phoneCount, steps }) {
  const world = await openWorld(directory, phoneCount);
  try {
    await world.phones[0].act(savePractice, aPractice());
    for (const [choice, action] of OPENING.entries()) {
      await take(world, { kind: 'act', action, choice });
    }
    for (const phone of world.phones.keys()) {
      await take(world, { kind: 'sync', phone });
    }
    for (const step of steps) {
      await take(world, step);
    }
    await settleAndCheck(world);
  } finally {
    await world.server.close();
    await Promise.all(world.phones.map(phone => phone.close()));
  }
}
