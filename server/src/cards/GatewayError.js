import { HttpError } from '../http/HttpError.js';

// Never a 401, which would tell the phone that its own sign-in has ended.
const ANSWERS = {
  gateway_down: [
    503,
    'The card gateway isn’t answering. Try again in a few minutes.',
  ],
  gateway_key_refused: [
    422,
    'The card gateway doesn’t accept the API key. Copy it again from the gateway’s dashboard.',
  ],
  gateway_refused: [
    422,
    'The card gateway refused this. Its dashboard will say why.',
  ],
};

/** `detail` is the gateway's status or error code, for the log. */
export class GatewayError extends HttpError {
  constructor(code, detail) {
    const [status, message] = ANSWERS[code];
    super(status, code, message, { cause: { name: 'gateway', code: detail } });
  }
}

/** For a `catch`: logs the gateway's failure and gives `fallback` in its place. */
export const ifGatewayFails = (logger, fallback) => error => {
  if (!(error instanceof GatewayError)) {
    throw error;
  }
  logger.warn({ err: error.cause }, error.code);
  return fallback;
};
