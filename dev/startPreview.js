import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, createServer, preview } from 'vite';

const configFile = fileURLToPath(
  new URL('./preview/vite.config.js', import.meta.url),
);

// A phone needs no CORS, so the server has none: the page calls it by proxy.
const listening = ({ serverUrl, port = 0 }) => ({
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: {
    '/api/': { target: serverUrl, rewrite: url => url.slice('/api'.length) },
  },
});

const urlOf = ({ httpServer }) =>
  `http://127.0.0.1:${httpServer.address().port}`;

/** Serves the app from its source, and shows each change as it is saved. */
export async function startLivePreview(options) {
  const vite = await createServer({ configFile, server: listening(options) });
  await vite.listen();
  return {
    url: urlOf(vite),
    /** Shows a text beside the phone in every open page. */
    announce: text => vite.ws.send('footround:announce', text),
  };
}

/** Builds the app once, as for a release, and serves that. */
export async function startBuiltPreview(options) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'footround-preview-'));
  const config = { configFile, build: { outDir, emptyOutDir: true } };
  await build(config);
  const vite = await preview({ ...config, preview: listening(options) });
  return {
    url: urlOf(vite),
    async close() {
      await vite.close();
      await rm(outDir, { recursive: true });
    },
  };
}
