// `npm run dev`: the server, a mail catcher and the preview, on loopback.
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import moment from 'moment';
import { startMailCatcher } from '../test/mailCatcher.js';
import { startSampleGateway } from './cardGateway.js';
import { openLocalData } from './localData.js';
import { addSample, signInToSample } from './sample/addSample.js';
import { SAMPLE_LOGIN } from './sample/practice.js';
import { SIZES } from './sample/samplePractice.js';
import { spawnServer } from './spawnServer.js';
import { startLivePreview } from './startPreview.js';

const USAGE = `Usage: npm run dev [-- --fresh [SIZE]]
--fresh erases the local server's accounts and makes a new sample practice.
SIZE is one of ${Object.keys(SIZES).join(', ')}.`;

const { values, positionals } = parseArgs({ strict: false });
const { fresh, ...unknown } = values;
const [size] = positionals;
if (Object.keys(unknown).length || (size && !(fresh && SIZES[size]))) {
  console.error(USAGE);
  process.exit(2);
}

async function portFor(part, usual) {
  const port = await getPort({ host: '127.0.0.1', port: usual });
  if (port !== usual) {
    console.log(`Port ${usual} is in use, so the ${part} has ${port}.`);
  }
  return port;
}

// Leaving by `exit` is what stops the server.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}
// A signal sent to npm alone ends the shell in between, and never gets here.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  setInterval(() => process.ppid === shell || process.exit(), 500).unref();
}

const data = await openLocalData({ fresh });

let showMail = null;
const mail = await startMailCatcher({ onMail: sent => showMail?.(sent) });

const gateway = await startSampleGateway();

const port = await portFor('server', 4000);
const server = await spawnServer(
  {
    SMTP_URL: mail.url,
    CARD_GATEWAY_URL: gateway.url,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    DATABASE_URL: data.databaseFile,
    MAIL_FROM: 'Footround <codes@example.com>',
    SECRET_KEY: data.secretKey,
  },
  data,
);
server.stopped.then(() => {
  console.error(`The server has stopped. Its log is ${data.logFile}`);
  process.exit(1);
});

if (data.isNew) {
  console.log('Making the sample practice…');
  const sample = await signInToSample(server, mail);
  await gateway.connect(sample);
  await addSample(sample, {
    now: data.madeAt,
    size,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  await data.keep();
}

const preview = await startLivePreview({
  serverUrl: server.url,
  port: await portFor('preview', 5173),
});

showMail = ({ to, code, subject }) => {
  const text = `Mail to ${to}: ${code ? `sign-in code ${code}` : subject}`;
  console.log(text);
  preview.announce(text);
};

console.log(`
Footround is running. Ctrl+C stops it.

  Open     ${preview.url}
  Sign in  as ${SAMPLE_LOGIN} for the sample practice,
           or with any other address to set up your own.
  Code     Mail stays on this computer. The sign-in code is printed here,
           and shown beside the app.
  Cards    A stand-in gateway is running, and no money moves. The sample is
           connected; for your own practice the API key is ${gateway.apiKey}.
  Server   ${server.url}
`);

if (!moment().isSame(data.madeAt, 'day')) {
  console.log(
    `The sample was made ${moment(data.madeAt).fromNow()}. To erase every local account and make today's:
  npm run dev -- --fresh\n`,
  );
}
