import { RuleError } from '@footround/domain/RuleError';
import { isDatabaseOutage } from '../database/outage.js';
import { HttpError } from './HttpError.js';

export const databaseUnavailable = cause =>
  new HttpError(
    503,
    'database_unavailable',
    'The server’s database is unavailable. Try again in a few minutes.',
    { cause },
  );

export function tooLarge(limit) {
  const size = limit < 2 ** 20 ? `${limit / 1024} KB` : `${limit / 2 ** 20} MB`;
  return new HttpError(413, 'too_large', `Send ${size} or less at once.`);
}

// Express and its body parsers mark what the client got wrong with a 4xx.
function unreadableRequest({ status, type, limit }) {
  if (type === 'entity.too.large') {
    return tooLarge(limit);
  }
  const message =
    type === 'entity.parse.failed'
      ? 'The request’s body is not valid JSON.'
      : 'The request’s address or encoding could not be read.';
  return new HttpError(status, 'unreadable', message);
}

/** The answer that any error deserves. */
export function toHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof RuleError) {
    return new HttpError(422, error.code, error.message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return unreadableRequest(error);
  }
  if (error.name === 'URIError' && error.status === 400) {
    return unreadableRequest(error);
  }
  if (isDatabaseOutage(error)) {
    return databaseUnavailable(error);
  }
  return new HttpError(
    500,
    'server_error',
    'Something went wrong on the server. Try again in a moment.',
    { cause: error },
  );
}

export function refuseUnknownRoute() {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
}

export const handleErrors = logger => (error, req, res, _next) => {
  const { status, code, message, headers, cause } = toHttpError(error);
  if (status >= 500) {
    logger.error({ err: cause, route: req.route?.path }, code);
  }
  if (res.headersSent) {
    // Cut short, so that half a download is never taken for the whole.
    res.destroy();
  } else {
    res.status(status).set(headers).type('json');
    res.json({ error: { code, message } });
  }
};
