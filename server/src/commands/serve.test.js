import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { aPatient, aWrite } from '../../../test/builders.js';
import { busyPractice } from '../../../test/server/busyPractice.js';
import { eventually, openHosting } from '../../../test/server/hosting.js';
import { onPostgres, withDatabase } from '../../../test/server/testDatabase.js';
import { migrate } from '../database/migrate.js';

// Each test starts several processes, one after another.
jest.setTimeout(180_000);

let host;
beforeEach(async () => {
  host = await openHosting();
});
afterEach(() => host.close());

test('--help lists the commands and settings, and --version answers', async () => {
  const [help, version] = await Promise.all([
    host.run(['--help']),
    host.run(['--version']),
  ]);
  expect(help.status).toBe(0);
  expect(help.output).toMatch(
    /serve.*backup.*restore.*after-restore.*SECRET_KEY/s,
  );
  expect(version).toEqual({
    status: 0,
    output: expect.stringMatching(/^\d+\.\d+\.\d+\n$/),
  });
});

test('what stops a command is said in a line, with no stack', async () => {
  await writeFile(`${host.folder}/a-file`, '');
  const runs = await Promise.all([
    host.run(['serve'], { SECRET_KEY: 'short' }),
    host.run(['serve'], { DATABASE_URL: 'no/such/folder.sqlite' }),
    host.run(['serve'], { PORT: String(host.mail.port) }),
    host.run(['backup', 'a-file/copy'], { DATABASE_URL: 'none.sqlite' }),
  ]);
  expect(runs).toEqual(
    [
      /^SECRET_KEY must be 32 characters or more\.$/m,
      /^Cannot open the database at DATABASE_URL: .*directory/m,
      /^Cannot listen on .*EADDRINUSE/m,
      /^ENOTDIR: not a directory/m,
    ].map(line => ({ status: 1, output: expect.stringMatching(line) })),
  );
  expect(runs.map(run => run.output).join()).not.toMatch(/^\s+at /m);
});

test('a database from a newer version is refused untouched', async () => {
  const { url } = host.database;
  await withDatabase(url, async db => {
    await migrate(db);
    await db('knex_migrations').insert({ name: '999-future', batch: 2 });
    await db('signInCodes').insert({
      addressHash: 'a',
      codeHash: 'c',
      tries: 0,
      expiresAt: 0,
    });
  });
  const contents = () =>
    onPostgres
      ? withDatabase(url, db =>
          Promise.all(
            ['knex_migrations', 'signInCodes', 'jobLeases'].map(table =>
              db(table),
            ),
          ),
        )
      : readFile(url, 'base64');
  const before = await contents();

  for (const command of ['serve', 'after-restore']) {
    expect(await host.run([command])).toEqual({
      status: 1,
      output: expect.stringContaining('is from a newer version of Footround'),
    });
  }
  expect(await contents()).toEqual(before);
});

test('SIGTERM finishes the request under way, takes no more and exits cleanly', async () => {
  const instance = await host.serve();
  const user = await host.signIn();
  const upload = request(`${instance.url}/sync`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const ended = instance.stop('SIGTERM');
  await eventually(() => instance.output.includes('"msg":"stopping"'));
  await expect(instance.http.get('/health')).rejects.toThrow(/ECONN|hang up/);
  upload.end(JSON.stringify({ writes: [aWrite('patient', aPatient())] }));
  const [answer] = await once(upload, 'response');
  expect((await json(answer)).results[0].status).toBe('applied');
  expect(await ended).toBe(0);

  await host.serve();
  expect(await user.all('patient')).toHaveLength(1);
});

test('kill -9 under load loses no acknowledged write', async () => {
  let instance = await host.serve();
  const users = await Promise.all([1, 2, 3, 4, 5, 6].map(() => host.signIn()));
  const practices = users.map(user => busyPractice(() => user));
  const end = new AbortController();

  async function killTwice() {
    for (let kills = 0; kills < 2; kills += 1) {
      const goals = practices.map(({ counts }) => counts.syncs + 3);
      await eventually(() =>
        practices.every(({ counts }, at) => counts.syncs >= goals[at]),
      );
      await instance.stop('SIGKILL');
      instance = await host.serve();
    }
  }
  await Promise.all([
    killTwice().finally(() => end.abort()),
    ...practices.map(practice => practice.workUntil(end.signal)),
  ]);

  for (const [at, practice] of practices.entries()) {
    expect(practice.counts.unanswered).toBeGreaterThan(0);
    expect(await practice.checkNothingLost(users[at])).toBeGreaterThanOrEqual(
      30,
    );
  }
});
