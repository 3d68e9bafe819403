import { randomBytes, randomUUID } from 'node:crypto';
import { createApp } from '../../server/src/app.js';
import { sendCode } from '../../server/src/auth/codes.js';
import { FEATURES } from '../../server/src/features.js';
import { listen } from '../../server/src/http/listen.js';
import { runIfDue } from '../../server/src/jobs/runIfDue.js';
import { createLogger } from '../../server/src/logger.js';
import { openServices } from '../../server/src/services.js';
import { readSettings } from '../../server/src/settings.js';
import { startMailCatcher } from '../mailCatcher.js';
import { bodyOf, httpClient, signedInClient } from './httpClient.js';
import { createTestDatabase } from './testDatabase.js';

export const anEmail = () => `${randomUUID()}@example.com`;

/** The settings that have no default. */
export const requiredSettings = (publicUrl, smtpUrl) => ({
  PUBLIC_URL: publicUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Footround <codes@example.com>',
  SECRET_KEY: randomBytes(24).toString('hex'),
});

/** Runs with real time, from wherever it was last moved to. */
function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance(ms) {
      offset += ms;
    },
    set(time) {
      offset = new Date(time).getTime() - Date.now();
    },
  };
}

/**
 * The real server in this process, on a fresh database and real SMTP. `env`
 * adds or replaces settings. Periodic jobs run only when `runJobs` is called.
 */
export async function startTestServer(env = {}) {
  const database = await createTestDatabase();
  const mail = await startMailCatcher();
  const clock = movableClock();
  const logs = [];

  // Listening comes first, since the links hold the port.
  const listener = await listen((req, res) => app(req, res), {
    host: '127.0.0.1',
    port: 0,
  });
  const url = `http://127.0.0.1:${listener.port}`;
  const settings = {
    ...requiredSettings(url, mail.url),
    DATABASE_URL: database.url,
    ...env,
  };
  const services = await openServices(readSettings(settings), {
    now: clock.now,
    logger: createLogger({ write: line => logs.push(line) }),
  });
  const app = createApp(services);
  const http = httpClient(url);

  /** A real mailed code, asked for outside the rate limits. */
  async function mailCode(email) {
    await sendCode(services, email);
    return mail.codeFor(email);
  }

  async function signIn(email = anEmail()) {
    const code = await mailCode(email);
    const session = bodyOf(await http.post('/auth/session', { email, code }));
    return signedInClient(http, { ...session, email });
  }

  /** Runs each job that is due by the clock. A job's error is thrown. */
  async function runJobs() {
    for (const job of FEATURES.flatMap(feature => feature.jobs ?? [])) {
      await runIfDue(services, job, new AbortController().signal);
    }
  }

  async function close() {
    await listener.drain();
    await Promise.all([services.close(), mail.close()]);
    await database.remove();
  }

  return {
    url,
    settings,
    app,
    services,
    database,
    http,
    mail,
    clock,
    logs,
    mailCode,
    signIn,
    runJobs,
    close,
  };
}
