import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parentsOf, TYPE_NAMES } from '@footround/domain/records/types';
import {
  GUARDED_ROUTES,
  PRIVATE,
  requestFor,
  ROUTES,
  routeScene,
  routesOf,
} from '../../test/server/everyRoute.js';
import { practiceWrite } from '../../test/server/practiceWrites.js';

const scene = routeScene();
let owner;
let ownersThings;

const thingsOf = async ({ pullAll, http }) => ({
  records: (await pullAll()).records,
  gateway: (await http.get('/card-gateway')).data,
});

async function aStranger() {
  const stranger = await scene.server.signIn();
  await stranger.push([practiceWrite(stranger)]);
  return stranger;
}

beforeAll(async () => {
  owner = await scene.newOwner();
  ownersThings = await thingsOf(owner);
});
afterEach(async () => expect(await thingsOf(owner)).toEqual(ownersThings));

test('test/server/everyRoute.js has every route and every record type', () => {
  expect(routesOf(scene.server.app.router).sort()).toEqual([...ROUTES].sort());
  expect(new Set(ownersThings.records.map(record => record.type))).toEqual(
    new Set(TYPE_NAMES),
  );
});

test('docs/api.md has every route', () => {
  const page = readFileSync(
    new URL('../../docs/api.md', import.meta.url),
    'utf8',
  );
  const written = route => `\`${route.replace(/:(\w+)/, '{$1}')}\``;
  expect(ROUTES.filter(route => !page.includes(written(route)))).toEqual([]);
});

describe.each(GUARDED_ROUTES)('%s', route => {
  test('is refused with no token, or that of an ended sign-in', async () => {
    const ended = await owner.signInAgain();
    await ended.http.delete('/auth/session');
    for (const http of [scene.server.http, ended.http]) {
      expect((await http(requestFor(route, owner))).status).toBe(401);
    }
  });

  test('neither shows nor changes anything of another account', async () => {
    const request = requestFor(route, owner);
    const { status, data } = await (await aStranger()).http(request);
    const namesOwners = route.includes(':') || request.data?.patientId;
    expect(namesOwners ? [401, 404] : [200, 204, 422]).toContain(status);

    // A write's result repeats the id that was sent, and says no more.
    const shown = JSON.stringify(
      data.results?.map(each => each.record) ?? data,
    );
    for (const secret of [PRIVATE, owner.email, owner.patientId, 'keyEnding']) {
      expect(shown).not.toContain(secret);
    }
  });
});

test.each(ROUTES.filter(route => route.includes(':token')))(
  '%s opens only with its whole token',
  async route => {
    const token = route.includes('/pay')
      ? owner.linkToken
      : owner.downloadToken;
    for (const param of [
      token.slice(0, -1),
      `${token}A`,
      owner.invoiceId,
      '%25',
    ]) {
      const answer = await owner.http(requestFor(route, owner, { param }));
      expect(answer.status).toBe(404);
    }
  },
);

test.each(TYPE_NAMES)(
  'another account cannot edit, remove or build on this one’s %s',
  async type => {
    const stranger = await aStranger();
    const sent = JSON.stringify(
      owner.writes.find(write => write.type === type),
    );
    const write = JSON.parse(sent.replaceAll(PRIVATE, 'Stranger'));
    write.updatedAt = new Date().toISOString();
    const results = await stranger.push([
      write,
      { ...write, id: randomUUID() },
    ]);
    const removal = await stranger.push([{ ...write, deleted: true }]);

    const orphan = parentsOf(type, write.data).length > 0;
    const refusal = type === 'practitioner' ? expect.any(String) : undefined;
    expect(results.map(result => result.code)).toEqual(
      Array(2).fill(orphan ? 'missing_parent' : refusal),
    );
    const seen = [results, removal, await stranger.pullAll()];
    expect(JSON.stringify(seen)).not.toContain(PRIVATE);
  },
);

test('an account that uses all of another’s ids gets records and links of its own', async () => {
  const stranger = await aStranger();
  const { practitionerId } = owner;
  const copies = JSON.parse(
    JSON.stringify(owner.writes.slice(1)).replaceAll(PRIVATE, 'Stranger'),
  );
  const results = await stranger.push(
    copies.map(write => ({
      ...write,
      data: { ...write.data, practitionerId },
    })),
  );
  expect(results).toMatchObject(copies.map(() => ({ status: 'applied' })));

  const link = await stranger.http(
    requestFor('POST /invoices/:id/payment-link', owner),
  );
  expect(link.data.url).not.toContain(owner.linkToken);
  expect((await stranger.http.get(link.data.url)).data).not.toContain(PRIVATE);
  expect(await stranger.all('invoice')).toMatchObject([
    { practitionerId: stranger.practitionerId, paidMinor: 2000 },
  ]);
});
