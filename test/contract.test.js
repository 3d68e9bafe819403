// The same expectations of the real server and of its stand-in, so that an app
// test that passes on one means something about the other.
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@footround/domain/limits';
import { anInvoice, aPatient, aPayment, aWrite } from './builders.js';
import { bodyOf, httpClient, signedInClient } from './server/httpClient.js';
import { keyOf, practiceWrite, visitWrites } from './server/practiceWrites.js';
import { anEmail, startTestServer } from './server/testServer.js';
import { memoryBackend } from './standIns/memoryBackend.js';

async function realServer() {
  const { http, mail, close } = await startTestServer();
  return { http, codeFor: mail.codeFor, close };
}

function standIn() {
  const { url, adapter, codeFor } = memoryBackend();
  return { http: httpClient(url, { adapter }), codeFor, close() {} };
}

const refusal = (status, code, words = /./) => ({
  status,
  data: { error: { code, message: expect.stringMatching(words) } },
});
const SIGNED_OUT = refusal(401, 'signed_out');
const statuses = results => results.map(result => result.status);

describe.each([
  ['the real server', realServer],
  ['the in-memory backend', standIn],
])('%s', (_name, start) => {
  let backend;

  function startOnce() {
    beforeAll(async () => {
      backend = await start();
    });
    afterAll(() => backend.close());
  }

  const post = (url, body) => backend.http.post(url, body);
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });

  async function askForCode(email) {
    expect((await post('/auth/code', { email })).status).toBe(202);
    return backend.codeFor(email);
  }

  async function signIn(email = anEmail()) {
    const code = await askForCode(email);
    const session = bodyOf(await post('/auth/session', { email, code }));
    return signedInClient(backend.http, { ...session, email });
  }

  async function signInToPractice() {
    const user = await signIn();
    await user.push([practiceWrite(user)]);
    return user;
  }

  describe('sign-in', () => {
    startOnce();

    test('needs none for the health check', async () => {
      expect((await backend.http.get('/health')).status).toBe(200);
      expect(await backend.http.get('/sync')).toMatchObject(SIGNED_OUT);
    });

    test('finds the same account whatever the case and outer spaces', async () => {
      const first = await signInToPractice();
      const again = await signIn(` ${first.email.toUpperCase()} `);
      expect(first.needsSetup).toBe(true);
      expect(again.needsSetup).toBe(false);
      expect(again.practitionerId).toBe(first.practitionerId);
    });

    test.each([
      ['/auth/code', { email: 'nobody' }, /^email: /],
      ['/auth/session', { email: 'a@example.com' }, /^code: /],
      ['/auth/refresh', {}, /^refreshToken: /],
    ])('%s names the field that is wrong', async (url, body, words) => {
      expect(await post(url, body)).toMatchObject(
        refusal(400, 'invalid', words),
      );
    });

    test('takes a code once, and only for its own address', async () => {
      const email = anEmail();
      const code = await askForCode(email);
      const tries = [];
      for (const each of [anEmail(), email, email]) {
        tries.push(await post('/auth/session', { email: each, code }));
      }
      expect(code).toMatch(/^\d{8}$/);
      expect(statuses(tries)).toEqual([401, 200, 401]);
      expect(tries[2]).toMatchObject(refusal(401, 'bad_code'));
    });

    test.each([
      [4, 200],
      [5, 401],
    ])('after %i wrong tries the right code gets %i', async (wrong, status) => {
      const email = anEmail();
      const code = await askForCode(email);
      for (let tried = 0; tried < wrong; tried += 1) {
        await post('/auth/session', { email, code: 'wrong' });
      }
      expect((await post('/auth/session', { email, code })).status).toBe(
        status,
      );
    });

    test.each([
      ['session token', next => signedInClient(backend.http, next).pull()],
      ['refresh token', refresh],
    ])(
      'a refresh token holds until the next %s is used',
      async (_kind, spend) => {
        const user = await signIn();
        bodyOf(await refresh(user));
        const next = bodyOf(await refresh(user));
        expect(next.refreshToken).not.toBe(user.refreshToken);

        await spend(next);
        expect(await refresh(user)).toMatchObject(SIGNED_OUT);
        expect((await refresh(next)).status).toBe(200);
      },
    );

    test('a refresh that arrives late cancels nothing', async () => {
      const user = await signIn();
      const kept = bodyOf(await refresh(user));
      await refresh(user);
      expect((await refresh(kept)).status).toBe(200);
    });

    test.each([
      ['/auth/session', [401, 200, 200]],
      ['/auth/other-sessions', [200, 401, 200]],
    ])('DELETE %s ends those sign-ins at once', async (url, expected) => {
      const phone = await signIn();
      const users = [phone, await signIn(phone.email), await signIn()];
      expect((await phone.http.delete(url)).status).toBe(204);

      const pulls = users.map(user => user.http.get('/sync'));
      expect(statuses(await Promise.all(pulls))).toEqual(expected);
      expect(statuses(await Promise.all(users.map(refresh)))).toEqual(expected);
    });
  });

  describe('sync', () => {
    startOnce();

    test('takes the core job in any order, and gives it to another phone', async () => {
      const user = await signIn();
      const job = visitWrites({ number: 'FH-0007' });
      const writes = [practiceWrite(user), ...Object.values(job)].reverse();
      expect(await user.push(writes)).toMatchObject(
        writes.map(({ type, id }) => ({ type, id, status: 'applied' })),
      );

      const page = await (await signIn(user.email)).pull();
      expect(page).toMatchObject({ more: false, ready: true, progress: 1 });
      expect(Date.parse(page.serverTime)).not.toBeNaN();
      expect(page.records).toHaveLength(writes.length);
      const byType = page.records.map(({ type, data }) => [type, data]);
      expect(Object.fromEntries(byType)).toMatchObject({
        practitioner: { nextInvoiceSeq: 8 },
        patient: job.patient.data,
        appointment: { status: 'completed', invoiceId: job.invoice.id },
        note: job.note.data,
        invoice: {
          number: 'FH-0007',
          numberConfirmed: true,
          totalMinor: 5500,
          paidMinor: 2000,
          pdfUrl: expect.stringMatching(/\/pay\/[\w-]+\/invoice\.pdf$/),
        },
        payment: job.payment.data,
      });
    });

    test('a batch sent twice changes nothing', async () => {
      const user = await signInToPractice();
      const writes = Object.values(visitWrites({ number: 'FH-0001' }));
      await user.push(writes);
      const { cursor } = await user.pull();
      expect(statuses(await user.push(writes))).not.toContain('rejected');
      expect(await user.pull(cursor)).toMatchObject({ records: [], cursor });
    });

    test('an older write is superseded, and gets the stored copy', async () => {
      const user = await signIn();
      const patient = aPatient();
      await user.push([aWrite('patient', patient)]);
      const stale = { ...patient, firstName: 'Stale' };
      const updatedAt = '2020-01-01T00:00:00.000Z';
      expect(
        await user.push([aWrite('patient', stale, { updatedAt })]),
      ).toMatchObject([{ status: 'superseded', record: { data: patient } }]);
    });

    test('a bad write is rejected alone, with its reason', async () => {
      const user = await signInToPractice();
      const { patient, appointment, invoice } = visitWrites();
      const results = await user.push([
        null,
        aWrite('patient', aPatient({ postcode: 'nowhere' })),
        aWrite('payment', aPayment({ invoiceId: randomUUID() })),
        aWrite('payment', aPayment({ invoiceId: invoice.id, method: 'card' })),
        patient,
        appointment,
        invoice,
      ]);
      expect(results).toMatchObject([
        { status: 'rejected', code: 'invalid' },
        { status: 'rejected', reason: expect.stringMatching(/^postcode: /) },
        { status: 'rejected', code: 'missing_parent' },
        { status: 'rejected', reason: expect.stringMatching(/^method: /) },
        ...Array(3).fill({ status: 'applied' }),
      ]);
      expect((await user.pull()).records).toHaveLength(4);
    });

    test('phones that took the same number at once each get their own', async () => {
      const user = await signInToPractice();
      const jobs = [1, 2, 3].map(() => visitWrites({ number: 'FH-0001' }));
      await Promise.all(jobs.map(job => user.push(Object.values(job))));
      const numbers = (await user.all('invoice')).map(each => each.number);
      expect(numbers.sort()).toEqual(['FH-0001', 'FH-0002', 'FH-0003']);
    });

    test('an issued invoice has one payment link, and a draft has none', async () => {
      const user = await signInToPractice();
      const { patient, appointment, invoice: issued } = visitWrites();
      const draft = anInvoice({ patientId: patient.id, status: 'draft' });
      await user.push([patient, appointment, issued, aWrite('invoice', draft)]);
      const ask = ({ id }) =>
        user.http.post(`/invoices/${id}/payment-link`, {});
      const { url } = bodyOf(await ask(issued));
      expect(bodyOf(await ask(issued))).toEqual({ url });
      expect(await user.all('invoice')).toContainEqual(
        expect.objectContaining({ paymentLinkUrl: url }),
      );
      expect(await ask(draft)).toMatchObject(refusal(409, 'no_link'));
      expect(await ask(anInvoice())).toMatchObject(refusal(404, 'not_found'));
    });

    test('a discarded draft comes as a tombstone', async () => {
      const user = await signInToPractice();
      const { patient } = visitWrites();
      const draft = anInvoice({ patientId: patient.id, status: 'draft' });
      const { data, ...envelope } = aWrite('invoice', draft);
      await user.push([patient, { ...envelope, data }]);
      const { cursor } = await user.pull();

      await user.push([{ ...envelope, deleted: true }]);
      expect((await user.pull(cursor)).records).toEqual([
        { ...envelope, updatedAt: expect.any(String), deleted: true },
      ]);
    });

    test('text comes back exactly as it was sent', async () => {
      const user = await signIn();
      const medication = 'NUL \u0000, half \ud83e, 🦶, "\\ ? :id $1 \u2028';
      await user.push([aWrite('patient', aPatient({ medication }))]);
      expect(await user.all('patient')).toMatchObject([{ medication }]);
    });

    test('takes a full batch, and refuses a longer one or none', async () => {
      const user = await signIn();
      const writes = Array.from({ length: LIMITS.batchWrites + 1 }, () =>
        aWrite('patient', aPatient()),
      );
      expect(await user.http.post('/sync', { writes })).toMatchObject(
        refusal(413, 'too_many_writes'),
      );
      expect(await user.http.post('/sync', {})).toMatchObject(
        refusal(400, 'invalid', /^writes: /),
      );

      await user.push(writes.slice(1));
      const { records } = await user.pullAll();
      expect(records.map(keyOf).sort()).toEqual(
        writes.slice(1).map(keyOf).sort(),
      );
    });

    test('refuses a malformed cursor, and one of another epoch', async () => {
      const user = await signIn();
      const { cursor } = await (await signIn()).pull();
      const pull = since => user.http.get('/sync', { params: { since } });
      expect(await pull('yesterday')).toMatchObject(
        refusal(400, 'invalid', /^since: /),
      );
      expect(await pull(cursor)).toMatchObject(refusal(409, 'server_restored'));
    });
  });
});
