import { screen } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

async function openCardPayments(prepare) {
  const app = await renderApp();
  await prepare?.(app);
  await press('Settings');
  await press(/Card payments/);
  return app;
}

async function connect(apiKey) {
  await press('Connect account');
  await fill('API key', apiKey);
  await press('Check and connect');
}

test('connects an account, shares its webhook address and disconnects', async () => {
  const app = await openCardPayments();
  const share = jest.spyOn(app.device.sharing, 'share');
  await connect(' snd_abcd1234 ');
  expect(await screen.findByText('Cards are on')).toBeTruthy();
  expect(screen.getByText('API key ending 1234')).toBeTruthy();

  await press('Share address');
  const { webhookUrl } = await app.runtime.backend.getCardGateway();
  expect(share.mock.calls[0][0].message).toBe(webhookUrl);

  await press('Disconnect');
  await press('Stop taking cards');
  expect(await screen.findByText('Get paid by card')).toBeTruthy();
  expect((await app.runtime.backend.getCardGateway()).account).toBeNull();
});

test('names what is wrong with a key, and keeps it through a failure', async () => {
  const app = await openCardPayments();
  await connect('two words');
  expect(await screen.findByText(/with no spaces/)).toBeTruthy();

  app.backend.refuse(/PUT \/card-gateway/, 503, 'The gateway is down.');
  await fill('API key', 'snd_abcd1234');
  await press('Check and connect');
  expect(await screen.findByText('The gateway is down.')).toBeTruthy();
  expect(screen.getByLabelText('API key').props.value).toBe('snd_abcd1234');
});

test('offers nothing to connect on a server with no gateway', async () => {
  await openCardPayments(app => (app.backend.cards.available = false));
  expect(await screen.findByText('Cards aren’t available')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Connect account' })).toBeNull();
});

test('says when a patient was turned away by the gateway', async () => {
  await openCardPayments(async ({ backend, runtime }) => {
    await runtime.backend.connectCardGateway({ apiKey: 'revoked' });
    backend.cards.problem = 'gateway_key_refused';
  });
  expect(
    await screen.findByText(/no longer accepts your API key/),
  ).toBeTruthy();
  await press('Enter keys again');
  expect(screen.getByLabelText('API key')).toBeTruthy();
});

test('never shows an unreachable server as cards being off', async () => {
  const app = await openCardPayments(({ backend }) =>
    backend.fail(/card-gateway/),
  );
  expect(await screen.findByText(/Couldn’t reach the server/)).toBeTruthy();
  expect(screen.queryByText('Get paid by card')).toBeNull();
  app.backend.recover();
  await press('Retry');
  expect(await screen.findByText('Get paid by card')).toBeTruthy();
});
