const UNREACHABLE =
  'Couldn’t reach the server. Check your signal and try again.';
const UNEXPECTED =
  'The server gave an unexpected answer. Try again in a moment.';

/** A failed call. `status` is null where no answer came. */
export class ApiError extends Error {
  constructor(response) {
    const { code, message } = response?.data?.error ?? {};
    super(message ?? (response ? UNEXPECTED : UNREACHABLE));
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.code = code ?? (response ? 'unexpected' : 'unreachable');
  }

  /** Our server said no, and asking again will not change that. */
  get refused() {
    return (
      this.code !== 'unexpected' &&
      this.status >= 400 &&
      this.status < 500 &&
      ![408, 429].includes(this.status)
    );
  }
}
