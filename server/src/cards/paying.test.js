import { DAY_MS } from '@footround/domain/days';
import { cardScene } from '../../../test/server/cardScene.js';
import { ATTEMPT_MS } from './attempts.js';

const scene = cardScene();
const OPEN = 'requires_payment_method';

test('an attempt is for the balance, and the payer’s return records it', async () => {
  const { invoice } = scene;
  await invoice.pay({ amountMinor: 2000 });
  const providerRef = await scene.payAtGateway();
  expect((await invoice.comeBack()).text).toContain('Paid in full');
  expect(await invoice.data()).toMatchObject({
    status: 'paid',
    paidMinor: 5500,
  });
  expect(await scene.practice.phone.all('payment')).toContainEqual(
    expect.objectContaining({
      method: 'card',
      amountMinor: 3500,
      providerRef,
      late: null,
    }),
  );
});

test('the gateway is told the number and the amount, never a name, a treatment or the link', async () => {
  await scene.payAtGateway();
  const { body } = scene.gateway.calls.find(
    call => call.operation === 'create',
  );
  expect(body).toMatchObject({
    amount: 5500,
    currency: 'GBP',
    description: 'Invoice FH-0001',
  });
  expect(JSON.stringify(scene.gateway.calls)).not.toMatch(
    /Siân|Neill|Home visit/,
  );
  const token = scene.invoice.url.split('/').pop();
  expect(JSON.stringify(scene.gateway.calls)).not.toContain(token);
});

test.each([
  ['succeeded', 'no need to pay again', 1],
  ['failed', 'declined', 0],
])(
  'in another browser, the return from a card that %s shows nothing of the invoice',
  async (status, words, payments) => {
    const id = await scene.payAtGateway(scene.invoice, status);
    const { return_url: address } = scene.merchant.payments.get(id);
    const page = await scene.invoice.page(address);
    expect(page.text).toContain(words);
    expect(page.toString()).not.toMatch(/Siân|FH-0001|href/);
    expect(await scene.invoice.payments()).toHaveLength(payments);
  },
);

test.each(['%00', 'x'.repeat(30)])(
  'a return from the unknown attempt %s thanks nobody',
  async id => {
    const { text } = await scene.invoice.page(`/pay/back/${id}`);
    expect(text).toContain('can’t check your card payment');
  },
);

test('a declined card records nothing, and the next try gets a new page', async () => {
  const { invoice } = scene;
  await scene.payAtGateway(invoice, 'failed');
  const page = await invoice.comeBack();
  expect(page.querySelector('[role=alert]').text).toContain('declined');
  expect(page.querySelector('button').text).toBe('Pay by card');
  expect(await invoice.payments()).toEqual([]);

  await scene.payAtGateway();
  await invoice.comeBack();
  expect(scene.statuses()).toEqual(['failed', 'succeeded']);
  expect(await invoice.payments()).toHaveLength(1);
});

test('a return that claims success is not believed', async () => {
  const { invoice, server } = scene;
  await invoice.startCard();
  const { headers } = await server.http.get(
    `${invoice.url}/return?status=succeeded`,
  );
  expect(headers.location).toBe(`${invoice.url}?card=unfinished`);
  expect(await invoice.payments()).toEqual([]);
});

test('a double tap, or a second visit, gets the same card page', async () => {
  const { startCard } = scene.invoice;
  const ids = [
    ...(await Promise.all([startCard(), startCard()])),
    await startCard(),
  ];
  expect(new Set(ids).size).toBe(1);
  expect(scene.statuses()).toEqual([OPEN]);
});

test('pressing Pay again after paying takes no second payment', async () => {
  await scene.payAtGateway();
  expect(await scene.invoice.pressPay()).toBe(scene.invoice.url);
  expect(scene.statuses()).toEqual(['succeeded']);
  expect((await scene.invoice.data()).status).toBe('paid');
});

test('a card page for an old balance is withdrawn before the next is made', async () => {
  await scene.invoice.startCard();
  await scene.invoice.pay({ amountMinor: 2000 });
  const id = await scene.invoice.startCard();
  expect(scene.statuses()).toEqual(['cancelled', OPEN]);
  expect(scene.merchant.payments.get(id).amount).toBe(3500);
});

test('while a payment is processing the page takes no other', async () => {
  const { invoice } = scene;
  const id = await scene.payAtGateway(invoice, 'processing');
  const page = await invoice.comeBack();
  expect(page.text).toContain('no need to pay again');
  expect(page.querySelector('form')).toBeNull();
  expect(await invoice.pressPay()).toBe(invoice.url);

  await scene.wait(3 * DAY_MS);
  await scene.merchant.settle(id, 'succeeded');
  await scene.wait(DAY_MS);
  expect(await invoice.payments()).toMatchObject([{ providerRef: id }]);
});

test.each([
  ['is paid in cash', ({ invoice }) => invoice.pay({ amountMinor: 5500 })],
  ['is made void', ({ invoice }) => invoice.makeVoid('Mistake')],
  ['is left too long', ({ server }) => server.clock.advance(ATTEMPT_MS)],
])(
  'the poll withdraws the card page of an invoice that %s, then stops',
  async (_, happen) => {
    await scene.invoice.startCard();
    await happen(scene);
    await scene.wait();
    expect(scene.statuses()).toEqual(['cancelled']);
    await scene.wait(DAY_MS);
    const asked = scene.gateway.calls.length;
    await scene.wait(DAY_MS);
    expect(scene.gateway.calls).toHaveLength(asked);
  },
);

test.each([
  ['afterPayment', invoice => invoice.pay({ amountMinor: 5500 })],
  ['afterVoid', invoice => invoice.makeVoid('Mistake')],
])('late money is recorded and flagged %s', async (late, happen) => {
  const { invoice } = scene;
  const id = await invoice.startCard();
  await happen(invoice);
  await scene.merchant.settle(id, 'succeeded');
  await scene.wait();
  expect(await invoice.payments()).toContainEqual(
    expect.objectContaining({ providerRef: id, amountMinor: 5500, late }),
  );
  expect((await invoice.page()).text).toContain('owes you £55.00');
});

test('money paid just as its page is being withdrawn is recorded', async () => {
  const id = await scene.invoice.startCard();
  await scene.invoice.makeVoid('Mistake');
  scene.gateway.beforeAnswering = () => scene.merchant.settle(id, 'succeeded');
  await scene.wait();
  expect(scene.gateway.calls).toContainEqual(
    expect.objectContaining({ operation: 'cancel', status: 400 }),
  );
  expect(await scene.invoice.payments()).toMatchObject([{ late: 'afterVoid' }]);
});

describe('a gateway that is down', () => {
  test('leaves the page working, and says so when Pay is pressed', async () => {
    const { invoice, gateway } = scene;
    gateway.down = true;
    const { text } = await invoice.page(await invoice.pressPay());
    expect(text).toMatch(/not working just now[^]*Sort code/);
    gateway.down = false;
    await scene.payAtGateway();
    expect((await invoice.comeBack()).text).toContain('Paid in full');
  });

  test('after the payer has paid, never tells them that no money was taken', async () => {
    const { invoice, gateway } = scene;
    await scene.payAtGateway();
    gateway.down = true;
    expect((await invoice.comeBack()).text).toContain(
      'can’t check your card payment',
    );
    expect(await invoice.pressPay()).toBe(`${invoice.url}?card=unconfirmed`);
    await scene.wait(3 * DAY_MS);
    gateway.down = false;
    await scene.wait();
    expect((await invoice.data()).status).toBe('paid');
  });

  test('for just the answer to a new attempt, leaves one page open', async () => {
    scene.loseAnswerTo('create');
    expect(await scene.invoice.pressPay()).toContain('card=unavailable');
    await scene.invoice.startCard();
    expect(scene.statuses()).toEqual(['cancelled', OPEN]);
  });
});

test('a payer is never sent to a card page that is not https', async () => {
  scene.gateway.beforeAnswering = ({ data }) => {
    data.payment_link.link = 'data:text/html,card';
  };
  expect(await scene.invoice.pressPay()).toContain('card=unavailable');
});

test('money in another currency is not counted as the invoice’s', async () => {
  scene.merchant.payments.get(await scene.payAtGateway()).currency = 'EUR';
  await scene.wait();
  expect(await scene.invoice.payments()).toEqual([]);
  expect(scene.server.logs.join()).toContain('wrong currency');
});
