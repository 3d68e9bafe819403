import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_COMMAND = fileURLToPath(
  new URL('../server/bin/footround-server.js', import.meta.url),
);
const WARNING_OR_WORSE = /^{"level":[456]0,/;

/** Runs `footround-server serve`, and resolves once it is listening. */
export async function spawnServer(settings, { logFile }) {
  const server = spawn(process.execPath, [SERVER_COMMAND, 'serve'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', stop);
  const stopped = once(server, 'close').finally(() =>
    process.off('exit', stop),
  );

  server.stdout.pipe(createWriteStream(logFile));
  await new Promise((resolve, reject) => {
    stopped.then(() => reject(new Error('The server did not start.')), reject);
    createInterface(server.stdout).on('line', line => {
      if (line.includes('"msg":"listening"')) {
        resolve();
      } else if (WARNING_OR_WORSE.test(line)) {
        console.error(line);
      }
    });
  });

  function stop() {
    server.kill();
    return stopped;
  }

  return { url: settings.PUBLIC_URL, pid: server.pid, stopped, stop };
}
