import nodemailer from 'nodemailer';
import { HttpError } from './http/HttpError.js';
import { isLoopback } from './settings.js';

const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // The query beats our options. One would log codes, the other delay a stop.
  url.searchParams.delete('logger');
  url.searchParams.delete('pool');
  const local = isLoopback(url);
  const transport = nodemailer.createTransport(
    {
      url: url.href,
      requireTLS: !local,
      ignoreTLS: local,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: mailFrom },
  );

  return {
    send: message =>
      transport.sendMail(message).catch(cause => {
        throw new HttpError(
          503,
          'mail_unavailable',
          'The server couldn’t send the e-mail. Check the address, and try again in a few minutes.',
          { cause },
        );
      }),
  };
}
