import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const LOOPBACK = '127.0.0.1';

/**
 * A line to another loopback port (`target`, which may be changed). It can be
 * `cut` and `mend`ed; while `silent` is set it stays open and carries nothing.
 */
export async function startRelay(target) {
  const sockets = new Set();

  function carry(from, to) {
    sockets.add(from);
    from.on('data', bytes => relay.silent || to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
  }

  const server = createServer({ noDelay: true }, near => {
    const far = connect({ port: relay.target, host: LOOPBACK, noDelay: true });
    carry(near, far);
    carry(far, near);
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  const relay = {
    port: server.address().port,
    target,
    silent: false,
    async cut() {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => server.close(resolve));
    },
    mend: () => once(server.listen(relay.port, LOOPBACK), 'listening'),
  };
  return relay;
}

/** A relay to a loopback URL's port, with the `url` that goes through it. */
export async function relayTo(address) {
  const url = new URL(address);
  const relay = await startRelay(Number(url.port));
  url.port = relay.port;
  return Object.assign(relay, { url: url.href });
}
