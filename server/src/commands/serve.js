import { createApp } from '../app.js';
import { FEATURES } from '../features.js';
import { listen } from '../http/listen.js';
import { startJobs } from '../jobs/startJobs.js';
import { openServices } from '../services.js';
import { readSettings } from '../settings.js';

const stopSignal = () =>
  new Promise(resolve => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });

/** Serves until told to stop, then finishes what it has begun. */
export async function serve(env) {
  const services = await openServices(readSettings(env));
  const { config, logger } = services;
  try {
    const stopping = stopSignal();
    const listener = await listen(createApp(services), config);
    const jobs = startJobs(
      services,
      FEATURES.flatMap(feature => feature.jobs ?? []),
    );
    logger.info({ host: config.host, port: listener.port }, 'listening');

    logger.info({ signal: await stopping }, 'stopping');
    await Promise.all([listener.drain(), jobs.stop()]);
  } finally {
    await services.close();
  }
}
