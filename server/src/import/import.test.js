import { LIMITS } from '@footround/domain/limits';
import { aPatient, aWrite } from '../../../test/builders.js';
import { startTestServer } from '../../../test/server/testServer.js';

const FILE = 'Name,DOB,Address,Postcode\nTom Bevan,1/2/50,1 High St,SY8 1AA\n';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const preview = ({ http }, file) =>
  http.post('/import/patients', Buffer.from(file), {
    headers: { 'Content-Type': 'text/csv' },
  });

test('a preview stores nothing, and knows who this practice has already', async () => {
  const [phone, other] = [await server.signIn(), await server.signIn()];
  const [row] = (await preview(phone, FILE)).data.rows;
  expect(row).toMatchObject({ line: 2, problems: [] });
  expect(await phone.all('patient')).toEqual([]);

  await phone.push([aWrite('patient', aPatient(row.patient))]);
  expect((await preview(phone, FILE)).data.rows[0].problems).toEqual([
    'Already in your patients',
  ]);
  expect((await preview(other, FILE)).data.rows[0].problems).toEqual([]);
});

test('it needs a sign-in', async () => {
  expect((await preview(server, FILE)).status).toBe(401);
});

test.each([
  ['is empty', '', 422, /empty/],
  ['is too large', Buffer.alloc(LIMITS.importBytes + 1, 'a'), 413, /10 MB/],
  [
    'has too many rows',
    FILE + 'Tom Bevan\n'.repeat(200_000),
    422,
    /20,000 rows/,
  ],
  ['is all quotes', '"'.repeat(200_001), 422, /quote/],
  ['is all commas', ','.repeat(200_000), 422, /header/],
])(
  'a file that %s is refused with the cause',
  async (_, file, status, cause) => {
    const answer = await preview(await server.signIn(), file);
    expect(answer.status).toBe(status);
    expect(answer.data.error.message).toMatch(cause);
  },
);

test('endless cells are problems of their row', async () => {
  const cell = `a${' '.repeat(100_000)}a${"'".repeat(100_000)}`;
  const { data } = await preview(
    await server.signIn(),
    `Name,DOB,Address,Phone,Alerts\n${Array(5).fill(cell)}`,
  );
  expect(data.rows[0].problems.length).toBeGreaterThan(4);
  expect(JSON.stringify(data).length).toBeLessThan(2000);
});
