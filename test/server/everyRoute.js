import { randomUUID } from 'node:crypto';
import { startSession } from '../../server/src/auth/sessions.js';
import { aMessage, aRecommendation, aTreatment, aWrite } from '../builders.js';
import { startCardGateway } from '../cardGateway/startCardGateway.js';
import { bodyOf, signedInClient } from './httpClient.js';
import { practiceWrite, visitWrites } from './practiceWrites.js';
import { startTestServer } from './testServer.js';

/** In the text of every record of a furnished account. */
export const PRIVATE = 'Quillfeather';

/** Each route that the app serves, as "GET /sync". */
export const routesOf = ({ stack }) =>
  stack.flatMap(({ route, handle }) => {
    if (!route) {
      return handle.stack ? routesOf(handle) : [];
    }
    const methods = Object.keys(route.methods);
    return methods.map(method => `${method.toUpperCase()} ${route.path}`);
  });

const payLink = owner => ({ param: owner.linkToken });

// A right call of each route, about an owner's things. Those that end a sign-in
// come last. `param` fills the one in the path.
const OPEN_CALLS = {
  'GET /health': () => ({}),
  'POST /auth/session': ({ email, code }) => ({ data: { email, code } }),
  'POST /auth/code': ({ email }) => ({ data: { email } }),
  'POST /auth/refresh': ({ refreshToken }) => ({ data: { refreshToken } }),
  'GET /pay/:token': payLink,
  'GET /pay/:token/invoice.pdf': payLink,
  'POST /pay/:token/card': payLink,
  'GET /pay/:token/return': payLink,
  'GET /pay/back/:attemptId': owner => ({ param: owner.attemptId }),
  'GET /downloads/:token': owner => ({ param: owner.downloadToken }),
};
const GUARDED_CALLS = {
  'POST /card-webhooks/:practitionerId': owner => ({
    param: owner.practitionerId,
    data: owner.webhook,
  }),
  'GET /sync': () => ({}),
  'POST /sync': ({ writes }) => ({
    data: { writes: writes.map(write => ({ ...write, data: {} })) },
  }),
  'POST /invoices/:id/payment-link': owner => ({ param: owner.invoiceId }),
  'POST /payments/:id/refund': owner => ({
    param: owner.cardPaymentId,
    data: { id: randomUUID(), amountMinor: 100, reason: PRIVATE },
  }),
  'GET /card-gateway': () => ({}),
  'PUT /card-gateway': () => ({
    data: { apiKey: `snd_${PRIVATE}`, webhookKey: PRIVATE, profileId: 'pro_1' },
  }),
  'DELETE /card-gateway': () => ({}),
  'POST /import/patients': () => ({
    data: 'Name,Date of birth,Address,Postcode\nAda Imported,05/07/1948,1 High St,SY8 1AA',
    headers: { 'Content-Type': 'text/csv' },
  }),
  'GET /export': () => ({}),
  'POST /downloads': ({ patientId }) => ({
    data: { kind: 'patientRecord', patientId, from: null, to: null },
  }),
  'GET /account/deletion': () => ({}),
  'DELETE /account/deletion': () => ({}),
  'DELETE /auth/other-sessions': () => ({}),
  'DELETE /auth/session': () => ({}),
  'POST /account/deletion': () => ({}),
};

export const GUARDED_ROUTES = Object.keys(GUARDED_CALLS);
export const ROUTES = [...Object.keys(OPEN_CALLS), ...GUARDED_ROUTES];

/** A request for axios. `changes` replaces parts of the route's right call. */
export function requestFor(route, owner, changes) {
  const [method, path] = route.split(' ');
  const call = (OPEN_CALLS[route] ?? GUARDED_CALLS[route])(owner);
  const { param, ...rest } = { ...call, ...changes };
  return { method, url: path.replace(/:\w+/, () => param), ...rest };
}

function oneOfEachType(user) {
  const job = visitWrites({ reason: PRIVATE });
  const patientId = job.patient.id;
  const { start: at } = job.appointment.data;
  job.patient.data.lastName = PRIVATE;
  job.note.data.subjective = PRIVATE;
  job.payment.data.reason = PRIVATE;
  const others = {
    treatment: aTreatment({ name: PRIVATE }),
    messageTemplate: { id: 'reminder', body: PRIVATE },
    noteTemplate: { name: PRIVATE },
    phraseList: { id: 'plan', phrases: [PRIVATE] },
    timeOff: { start: at, end: at, reason: PRIVATE },
    recommendation: aRecommendation({ patientId, advice: PRIVATE }),
    message: aMessage({ patientId, body: PRIVATE }),
    snooze: { patientId },
    conflict: {
      kind: 'alerts',
      patientId,
      recordId: patientId,
      lost: `{"alerts":["${PRIVATE}"]}`,
      at,
    },
  };
  const writes = [
    practiceWrite(user, { displayName: PRIVATE }),
    ...Object.values(job),
    ...Object.entries(others).map(([type, data]) =>
      aWrite(type, { id: randomUUID(), ...data }),
    ),
  ];
  return { writes, patientId, invoiceId: job.invoice.id };
}

/** An account with a record of every type, a card payment and live links. */
async function furnishedAccount(server, gateway) {
  const user = await server.signIn();
  const { writes, patientId, invoiceId } = oneOfEachType(user);
  const tokenFrom = async (url, body) =>
    bodyOf(await user.http.post(url, body))
      .url.split('/')
      .at(-1);
  await user.push(writes);

  const merchant = gateway.addMerchant();
  const { apiKey, webhookKey } = merchant;
  bodyOf(await user.http.put('/card-gateway', { apiKey, webhookKey }));
  const linkToken = await tokenFrom(`/invoices/${invoiceId}/payment-link`);
  await server.http.post(`/pay/${linkToken}/card`);
  const [attemptId] = merchant.payments.keys();
  await merchant.settle(attemptId, 'succeeded');
  await server.http.get(`/pay/${linkToken}/return`);
  const payments = await user.all('payment');

  return {
    ...user,
    writes,
    patientId,
    attemptId,
    invoiceId,
    linkToken,
    merchant,
    cardPaymentId: payments.find(each => each.method === 'card').id,
    webhook: merchant.event(attemptId, 'payment_succeeded'),
    downloadToken: await tokenFrom('/downloads', { kind: 'export' }),
    signInAgain: async () =>
      signedInClient(
        server.http,
        await startSession(server.services, user.email),
      ),
    code: await server.mailCode(user.email),
  };
}

/** Call at the top of a test file, for a `server` and `newOwner()`. */
export function routeScene() {
  let gateway;
  const scene = { newOwner: () => furnishedAccount(scene.server, gateway) };
  beforeAll(async () => {
    gateway = await startCardGateway();
    scene.server = await startTestServer({ CARD_GATEWAY_URL: gateway.url });
  });
  afterAll(() => Promise.all([scene.server.close(), gateway.close()]));
  return scene;
}
