import {
  PRIVATE,
  requestFor,
  ROUTES,
  routeScene,
} from '../../test/server/everyRoute.js';

const scene = routeScene();

test('the logs of a full run hold no patient data, address, code, key or token', async () => {
  const { server } = scene;
  const { db } = server.services;
  const secrets = [
    PRIVATE,
    'Siân',
    'Imported',
    'SY8 1AA',
    '1948-07',
    '@example.com',
  ];

  async function callEveryRoute(owner, changes) {
    const { linkToken, downloadToken, merchant } = owner;
    secrets.push(
      linkToken,
      downloadToken,
      merchant.apiKey,
      merchant.webhookKey,
      owner.refreshToken,
    );
    for (const route of ROUTES) {
      const { http, token } = await owner.signInAgain();
      secrets.push(token);
      // A download that meets a fault is cut short.
      await http(requestFor(route, owner, changes)).catch(() => {});
    }
    await server.http.get(`/no/such/route/${PRIVATE}?token=${linkToken}`);
    await server.runJobs();
  }

  await callEveryRoute(await scene.newOwner());
  await callEveryRoute(await scene.newOwner(), {
    param: `${PRIVATE}%`,
    params: { since: PRIVATE },
    data: Buffer.from(`{"lastName": ${PRIVATE}`),
    headers: { 'Content-Type': 'application/json' },
  });

  // Faults whose errors quote what they were working on.
  const unlucky = await scene.newOwner();
  await db('notes').update({ data: `${PRIVATE}\n    at ${PRIVATE}` });
  await db.schema.dropTable('versions');
  await unlucky.http.post('/sync', {
    writes: [
      {
        ...unlucky.writes[0],
        updatedAt: new Date(),
        data: { practiceName: PRIVATE },
      },
    ],
  });
  await callEveryRoute(unlucky);
  await server.mail.close();
  await server.http(requestFor('POST /auth/code', unlucky));

  const logs = server.logs.join('');
  const lines = server.logs.map(line => JSON.parse(line));
  expect(lines.map(({ method, route }) => `${method} ${route}`)).toEqual(
    expect.arrayContaining(ROUTES),
  );
  expect(lines.map(line => line.msg)).toEqual(
    expect.arrayContaining(['server_error', 'mail_unavailable']),
  );
  expect(secrets.filter(secret => logs.includes(secret))).toEqual([]);
  const codes = server.mail.messages.map(message => message.code);
  expect(logs).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
});
