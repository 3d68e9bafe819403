import { RECORD_TYPES, TYPE_NAMES } from '@footround/domain/records/types';
import fc from 'fast-check';
import {
  requestFor,
  ROUTES,
  routeScene,
} from '../../../test/server/everyRoute.js';

const scene = routeScene();
// Set FUZZ_RUNS for a longer search.
const RUNS = {
  seed: 11,
  numRuns: Number(process.env.FUZZ_RUNS ?? 10),
  endOnFailure: true,
};

const oddValue = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...[
        null,
        true,
        0,
        -1,
        0.5,
        2 ** 31,
        2 ** 53,
        1e308,
        [],
        [null],
        [[]],
        {},
      ],
      ...['', ' ', '\u0000', '\ud83e', '?', "'", '__proto__', 'constructor'],
      ...['0000-01-01', '9999-12-31', '2027-02-30', 'x'.repeat(3000)],
      ...['1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999-23:59'],
      ...['draft', 'locked', 'paid', 'void', 'completed', 'cancelled'],
      { toString: 1, valueOf: 1, length: 1e9, trim: 1 },
    ),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

const pathsIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [key],
        ...pathsIn(value[key]).map(path => [key, ...path]),
      ])
    : [];

/** The value with one of its parts, at any depth, swapped for something odd. */
function spoil(value, [pick, odd]) {
  const whole = { value: JSON.parse(JSON.stringify(value ?? null)) };
  const paths = pathsIn(whole);
  const path = paths[pick % paths.length];
  path.slice(0, -1).reduce((part, key) => part[key], whole)[path.at(-1)] = odd;
  return whole.value;
}

const spoiler = fc.tuple(fc.noBias(fc.nat()), oddValue);
const jsonBytes = value => Buffer.from(JSON.stringify(value));
const AS_JSON = { 'Content-Type': 'application/json' };

const oddEnvelope = fc.record(
  {
    param: fc.constantFrom(
      '%',
      '%00',
      '%ED%A0%BE',
      '%3F',
      'constructor',
      'a.b',
      'x'.repeat(3000),
    ),
    params: fc.dictionary(
      fc.constantFrom('since', 'card', '__proto__'),
      fc.oneof(fc.string(), fc.array(fc.string())),
    ),
    data: fc.uint8Array().map(bytes => Buffer.from(bytes)),
    headers: fc.constantFrom(
      { 'Content-Type': 'text/plain' },
      { 'Content-Type': ';;;' },
      { 'Content-Type': 'application/json; charset=utf-16' },
      { 'Content-Type': 'application/json; charset=none' },
      ...['gzip', 'br', 'none'].map(name => ({
        ...AS_JSON,
        'Content-Encoding': name,
      })),
    ),
  },
  { requiredKeys: [] },
);

async function expectCivilAnswer(http, request) {
  const { status, data, headers } = await http({
    paramsSerializer: { indexes: null },
    ...request,
  });
  expect(status).toBeLessThan(500);
  if (status >= 400 && !headers['content-type'].includes('html')) {
    expect(data).toEqual({
      error: { code: expect.any(String), message: expect.any(String) },
    });
  }
  return data;
}

test.each(ROUTES)(
  '%s answers a malformed request, and never with a 5xx',
  async route => {
    const { server } = scene;
    const owner = await scene.newOwner();
    const envelopes = fc.oneof(fc.constant({}), oddEnvelope);
    await fc.assert(
      fc.asyncProperty(spoiler, envelopes, async (spoiling, envelope) => {
        // Some routes end the sign-in, and some would soon answer only 429.
        const { http } = await owner.signInAgain();
        await server.services.db('rateLimits').delete();
        const data = jsonBytes(spoil(requestFor(route, owner).data, spoiling));
        await expectCivilAnswer(
          http,
          requestFor(route, owner, { data, headers: AS_JSON, ...envelope }),
        );
      }),
      RUNS,
    );
  },
);

test.each(TYPE_NAMES)(
  '%s: a write with one odd field is taken or rejected alone',
  async type => {
    const owner = await scene.newOwner();
    const sent = owner.writes.find(write => write.type === type);
    const whole = {
      ...sent,
      data: RECORD_TYPES[type].schema.parse(sent.data),
      deleted: false,
      base: null,
      origin: { device: 'phone', seq: 0 },
    };
    let made = 0;
    function next([spoiling, isNew]) {
      whole.origin.seq = made += 1;
      const updatedAt = new Date().toISOString();
      return spoil(
        { ...whole, updatedAt, ...(isNew && { id: `new-${made}` }) },
        spoiling,
      );
    }

    const batches = fc.array(fc.tuple(spoiler, fc.boolean()), {
      minLength: 6,
      maxLength: 6,
    });
    await fc.assert(
      fc.asyncProperty(batches, async batch => {
        expect(await owner.push(batch.map(next))).toHaveLength(batch.length);
      }),
      RUNS,
    );

    // Whatever was taken must also be fit to read back.
    const invoices = (await owner.all('invoice')).slice(-RUNS.numRuns);
    const urls = invoices.flatMap(
      ({ pdfUrl }) => pdfUrl?.replace('/invoice.pdf', '') ?? [],
    );
    for (const kind of [
      'export',
      'patients',
      'invoices',
      'payments',
      'patientRecord',
    ]) {
      const link = await owner.http.post('/downloads', {
        kind,
        patientId: owner.patientId,
      });
      urls.push(link.data.url);
    }
    for (const url of [...urls, '/account/deletion']) {
      await expectCivilAnswer(owner.http, { url });
    }
  },
);
