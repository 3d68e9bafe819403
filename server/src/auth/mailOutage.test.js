import { startMailCatcher } from '../../../test/mailCatcher.js';
import { anEmail, startTestServer } from '../../../test/server/testServer.js';

let server;
let mailAgain;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => Promise.all([server.close(), mailAgain?.close()]));

test('a mail outage is named, stops nothing else and locks nobody out', async () => {
  const user = await server.signIn();
  const email = anEmail();
  const code = await server.mailCode(email);
  const ask = () => server.http.post('/auth/code', { email });

  await server.mail.close();
  for (let tries = 0; tries < 6; tries += 1) {
    expect(await ask()).toMatchObject({
      status: 503,
      data: { error: { code: 'mail_unavailable' } },
    });
  }
  expect(server.logs.join()).toContain('"msg":"mail_unavailable"');
  expect((await user.http.get('/sync')).status).toBe(200);
  const earlier = await server.http.post('/auth/session', { email, code });
  expect(earlier.status).toBe(200);

  mailAgain = await startMailCatcher({ port: server.mail.port });
  expect((await ask()).status).toBe(202);
  expect(mailAgain.codeFor(email)).toMatch(/^\d{8}$/);
});
