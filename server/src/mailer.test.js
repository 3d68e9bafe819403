import nodemailer from 'nodemailer';
import { createMailer } from './mailer.js';

const created = jest.spyOn(nodemailer, 'createTransport');

/** What nodemailer makes of our options and the URL. Nothing is sent. */
function optionsFor(smtpUrl) {
  createMailer({ smtpUrl, mailFrom: 'codes@example.com' });
  return created.mock.results.at(-1).value.options;
}

test('TLS is required unless the host is loopback', () => {
  expect(optionsFor('smtp://mail.example.com:587').requireTLS).toBe(true);
  expect(optionsFor('smtps://mail.example.com').secure).toBe(true);
  expect(optionsFor('smtp://localhost:25').requireTLS).toBe(false);
});

test('the URL cannot drop TLS, log the mail or hold connections open', () => {
  const query = 'requireTLS=false&ignoreTLS=true&logger=true&pool=true';
  const options = optionsFor(`smtp://mail.example.com?${query}`);
  expect(options).toMatchObject({ requireTLS: true, ignoreTLS: false });
  expect(options).not.toHaveProperty('logger');
  expect(options).not.toHaveProperty('pool');
});

test('a percent-encoded login is decoded', () => {
  expect(optionsFor('smtps://a%40b:c%2Fd@mail.example.com').auth).toEqual({
    user: 'a@b',
    pass: 'c/d',
  });
});
