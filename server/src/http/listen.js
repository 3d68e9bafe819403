import { once } from 'node:events';
import { createServer } from 'node:http';
import { OperatorError } from '../OperatorError.js';

// Longer than a proxy keeps an idle connection, so it never reuses a closed one.
const KEEP_ALIVE_MS = 125_000;
const DRAIN_MS = 20_000;
const IDLE_SWEEP_MS = 50;

export async function listen(app, { host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  await once(server.listen(port, host), 'listening').catch(error => {
    throw new OperatorError(
      `Cannot listen on HOST ${host} and PORT ${port} (${error.code}).`,
    );
  });

  /** Takes no new connection, and lets the requests under way finish. */
  async function drain() {
    server.prependListener('request', (req, res) =>
      res.setHeader('Connection', 'close'),
    );
    const sweep = setInterval(
      () => server.closeIdleConnections(),
      IDLE_SWEEP_MS,
    );
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { port: server.address().port, drain };
}
