const SQLITE_CODES = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|CORRUPT)/;
// Connection faults, lack of resources, shutdown, and a closed or read-only database.
const POSTGRES_CODES = /^(08...|53...|57P..|55000|25006|25P03)$/;
const SOCKET_CALLS = ['connect', 'getaddrinfo', 'read', 'write'];
// pg and Knex give these no code.
const LOST_CONNECTION =
  /Connection (terminated|ended)|not queryable|timeout expired/;

export const isDatabaseOutage = error =>
  error.name === 'KnexTimeoutError' ||
  SQLITE_CODES.test(error.code) ||
  POSTGRES_CODES.test(error.code) ||
  SOCKET_CALLS.includes((error.errors?.[0] ?? error).syscall) ||
  LOST_CONNECTION.test(error.message);
