/** An answer other than success. The message is for the practitioner. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(status, code, message, { headers = {}, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}
