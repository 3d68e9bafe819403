import pino from 'pino';

// An error's message may quote a record or an address, so it is left out.
const describeError = error => ({
  type: error?.name,
  code: error?.code,
  smtpStatus: error?.responseCode,
  stack: error?.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
  cause: error?.cause && describeError(error.cause),
});

/** JSON lines, on standard output by default. Log an error as `{ err }`. */
export const createLogger = destination =>
  pino({ serializers: { err: describeError } }, destination);
