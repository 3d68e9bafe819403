// The server as its operator has it: the command, in processes of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { startMailCatcher } from '../mailCatcher.js';
import { bodyOf, httpClient, signedInClient } from './httpClient.js';
import { startRelay } from './relay.js';
import { createTestDatabase } from './testDatabase.js';
import { anEmail, requiredSettings } from './testServer.js';

const COMMAND = fileURLToPath(
  new URL('../../server/bin/footround-server.js', import.meta.url),
);
const PATIENCE_MS = 50_000;

/** Resolves to the first truthy value that `look` gives. */
export async function eventually(look) {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end;) {
    const found = await look();
    if (found) {
      return found;
    }
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${look}`);
}

/**
 * A database, a mail server, a scratch `folder` and settings, to which `env`
 * adds. The public `url` leads to whichever instance was started last.
 */
export async function openHosting({ env, command = COMMAND } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'footround-host-'));
  const database = await createTestDatabase();
  const mail = await startMailCatcher();
  const front = await startRelay();
  const url = `http://127.0.0.1:${front.port}`;
  const http = httpClient(url);
  const settings = {
    ...requiredSettings(url, mail.url),
    DATABASE_URL: database.url,
    PORT: '0',
    ...env,
  };
  const started = [];

  function start(args, more) {
    const child = spawn(process.execPath, [command, ...args], {
      cwd: folder,
      env: { ...settings, ...more },
    });
    const running = {
      output: '',
      ended: once(child, 'close').then(([status]) => status),
      isRunning: () => child.exitCode === null && child.signalCode === null,
      /** Resolves to the exit status. */
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return running.ended;
      },
    };
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => (running.output += text));
    }
    started.push(running);
    return running;
  }

  /** Runs a command to its end. */
  async function run(args, more) {
    const running = start(args, more);
    return { status: await running.ended, output: running.output };
  }

  async function serve(more) {
    const instance = start(['serve'], more);
    const [, port] = await eventually(() => {
      if (!instance.isRunning()) {
        throw new Error(`The server did not start: ${instance.output}`);
      }
      return instance.output.match(/"port":(\d+),"msg":"listening"/);
    });
    front.target = Number(port);
    const own = `http://127.0.0.1:${port}`;
    return Object.assign(instance, { url: own, http: httpClient(own) });
  }

  async function signIn(email = anEmail(), through = http) {
    bodyOf(await through.post('/auth/code', { email }));
    const code = mail.codeFor(email);
    const session = bodyOf(
      await through.post('/auth/session', { email, code }),
    );
    return signedInClient(through, { ...session, email });
  }

  async function close() {
    await Promise.all(started.map(each => each.stop('SIGKILL')));
    await Promise.all([front.cut(), mail.close(), database.remove()]);
    await rm(folder, { recursive: true });
  }

  return { url, http, folder, database, mail, run, serve, signIn, close };
}
