import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback that keeps what it is sent, as
 * `{ to, from, subject, text, code, at }`, before it tells the sender so.
 */
export async function startMailCatcher({ port = 0, onMail } = {}) {
  const messages = [];

  function keep({ from, subject, text = '' }, { rcptTo }) {
    const message = {
      to: rcptTo[0].address,
      from: from?.text,
      subject,
      text,
      code: text.match(/\b\d{8}\b/)?.[0],
      at: new Date().toISOString(),
    };
    messages.push(message);
    onMail?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(mail => keep(mail, envelope))
        .then(() => done(), done);
    },
  });
  // A sender that is killed mid-message is no fault of the catcher's.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    /** The latest sign-in code sent to an address. */
    codeFor: email =>
      messages.findLast(({ to }) => to === email.trim().toLowerCase())?.code,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
