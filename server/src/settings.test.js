import { readSettings } from './settings.js';

const GOOD = {
  PUBLIC_URL: 'https://feet.example.com/',
  SMTP_URL: 'smtps://user:pass%2Fword@mail.example.com',
  MAIL_FROM: 'Footround <codes@example.com>',
  SECRET_KEY: 'k'.repeat(32),
};

test('four settings are enough, and an empty one counts as unset', () => {
  expect(
    readSettings({ ...GOOD, PORT: '', CARD_GATEWAY_URL: '' }),
  ).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    publicUrl: 'https://feet.example.com',
    databaseUrl: 'footround.sqlite',
    cardGatewayUrl: undefined,
    trustProxy: 0,
  });
});

test('every missing setting is named at once', () => {
  const lines = Object.keys(GOOD).map(name => `${name} is not set.`);
  expect(() => readSettings({})).toThrow(lines.join('\n'));
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'feet.example.com'],
  ['PUBLIC_URL', 'http://feet.example.com'],
  ['PUBLIC_URL', 'http://127.0.0.1.example.com'],
  ['PUBLIC_URL', 'https://feet.example.com/?a=1'],
  ['DATABASE_URL', 'mysql://user:password@localhost/feet'],
  ['DATABASE_URL', 'postgres://user:pass/word@localhost/feet'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtps://user:123/word@mail.example.com'],
  ['SMTP_URL', 'smtps://user:123#word@mail.example.com'],
  ['SMTP_URL', 'smtps://user:123?word@mail.example.com'],
  ['MAIL_FROM', 'Footround'],
  ['MAIL_FROM', 'a@example.com\r\nBcc: b@example.com'],
  ['SECRET_KEY', 'k'.repeat(31)],
  ['CARD_GATEWAY_URL', 'http://cards.example.com'],
  ['TRUST_PROXY', 'everyone'],
])('%s of %j is refused by name, and not repeated', (name, value) => {
  const read = () => readSettings({ ...GOOD, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must .*\\.$`));
  expect(read).not.toThrow(value);
});

test.each([
  ['PUBLIC_URL', 'http://localhost:4000', 'http://localhost:4000'],
  ['PUBLIC_URL', 'https://example.com/feet/', 'https://example.com/feet'],
  ['DATABASE_URL', 'postgres:///feet?host=/run', 'postgres:///feet?host=/run'],
  ['DATABASE_URL', 'postgres://me@/feet', 'postgres://me@/feet'],
  ['TRUST_PROXY', 'true', 1],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('%s of %j is read as %j', (name, value, read) => {
  expect(Object.values(readSettings({ [name]: value }, [name]))).toEqual([
    read,
  ]);
});
