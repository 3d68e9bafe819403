const SQLITE_CODES =
  /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB)/;
// Connection faults, a refused login, lack of resources, shutdown, disk faults,
// and a database that is missing, closed or read-only.
const POSTGRES_CODES =
  /^(08...|28...|53...|57P..|58...|3D000|55000|25006|25P03)$/;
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
