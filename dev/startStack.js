import { startTestServer } from '../test/server/testServer.js';
import { startBuiltPreview } from './startPreview.js';

/**
 * The real server on an empty database, its SMTP catcher (`server.mail`) and
 * the preview (`url`), on free loopback ports. `env` adds server settings.
 */
export async function startStack({ env } = {}) {
  const server = await startTestServer(env);
  try {
    const preview = await startBuiltPreview({ serverUrl: server.url });
    return {
      url: preview.url,
      server,
      close: () => preview.close().finally(server.close),
    };
  } catch (error) {
    await server.close();
    throw error;
  }
}
