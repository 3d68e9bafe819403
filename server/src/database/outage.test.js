import { aPatient, aWrite } from '../../../test/builders.js';
import {
  describePostgres,
  describeSqlite,
} from '../../../test/server/engines.js';
import { relayTo } from '../../../test/server/relay.js';
import {
  administer,
  createTestDatabase,
} from '../../../test/server/testDatabase.js';
import { anEmail, startTestServer } from '../../../test/server/testServer.js';
import { connect } from './connect.js';
import { isDatabaseOutage } from './outage.js';

const UNAVAILABLE = {
  status: 503,
  data: { error: { code: 'database_unavailable' } },
};

let server;
let user;

const longRecord = () =>
  aWrite('patient', aPatient({ medicalHistory: 'x'.repeat(20_000) }));

async function expectBackToWork() {
  expect((await server.http.get('/health')).status).toBe(200);
  expect(await user.push([longRecord()])).toMatchObject([
    { status: 'applied' },
  ]);
  expect(await user.all('patient')).toHaveLength(1);
}

describeSqlite('SQLite', () => {
  beforeEach(async () => {
    server = await startTestServer();
    user = await server.signIn();
  });
  afterEach(() => server.close());

  test('a full disk is named, takes none of the batch, and passes', async () => {
    const { db } = server.services;
    await db.raw('PRAGMA max_page_count = 1');
    for (const writes of [[longRecord()], [longRecord(), longRecord()]]) {
      expect(await user.http.post('/sync', { writes })).toMatchObject(
        UNAVAILABLE,
      );
    }
    expect(server.logs.join()).toContain('SQLITE_FULL');

    await db.raw('PRAGMA max_page_count = 100000');
    await expectBackToWork();
  });

  test('the cause is kept when SQLite has already rolled back', async () => {
    const cause = Object.assign(new Error(), { code: 'SQLITE_IOERR_WRITE' });
    const write = server.services.records.write(
      user.practitionerId,
      async ({ db }) => {
        await db.raw('ROLLBACK');
        throw cause;
      },
    );
    await expect(write).rejects.toBe(cause);
    await expectBackToWork();
  });

  test('a failed commit leaves no transaction for later writes to join', async () => {
    const write = server.services.records.write(
      user.practitionerId,
      async ({ db }) => {
        await db.raw('PRAGMA defer_foreign_keys = ON');
        await db('sessions').update({ practitionerId: 'nobody' });
      },
    );
    await expect(write).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
    });
    await expectBackToWork();
  });
});

describePostgres('PostgreSQL', () => {
  let database;
  let line;
  beforeEach(async () => {
    database = await createTestDatabase();
    line = await relayTo(database.url);
    server = await startTestServer({ DATABASE_URL: line.url });
    user = await server.signIn();
  });
  afterEach(async () => {
    await server.close();
    await Promise.all([line.cut(), database.remove()]);
  });

  async function expectOutage() {
    const { refreshToken } = user;
    const answers = await Promise.all([
      server.http.get('/health'),
      server.http.post('/auth/code', { email: anEmail() }),
      server.http.post('/auth/refresh', { refreshToken }),
      user.http.get('/sync'),
      user.http.post('/sync', { writes: [longRecord()] }),
    ]);
    expect(answers).toMatchObject(answers.map(() => UNAVAILABLE));
  }

  test('while it is down, calls say so and nobody is signed out', async () => {
    await line.cut();
    await expectOutage();
    await line.mend();
    await expectBackToWork();
  });

  test('so too while its database is away being restored', async () => {
    const { name } = database;
    await line.cut();
    await administer('ALTER DATABASE ?? RENAME TO ??', [name, `${name}_away`]);
    await line.mend();
    await expectOutage();
    await administer('ALTER DATABASE ?? RENAME TO ??', [`${name}_away`, name]);
    await expectBackToWork();
  });

  test('a write whose connection is lost before its commit fails whole', async () => {
    const failure = await server.services.records
      .write(user.practitionerId, async account => {
        await account.merge([longRecord()]);
        await line.cut();
      })
      .catch(error => error);
    expect(isDatabaseOutage(failure)).toBe(true);
    await line.mend();
    await expectBackToWork();
  });

  test('a connection that falls silent is given up, and replaced', async () => {
    const db = connect(line.url, undefined, 3000);
    await db('accounts');
    line.silent = true;
    expect(await db('accounts').catch(isDatabaseOutage)).toBe(true);
    line.silent = false;
    expect(await db('accounts').finally(() => db.destroy())).toHaveLength(1);
  });
});
