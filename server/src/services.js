import { openDatabase } from './database/openDatabase.js';
import { createKeys } from './keys.js';
import { createLinks } from './links.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { createRecords } from './records/createRecords.js';

/**
 * Opens all that features work with. Their operations take this as their first
 * argument and need no HTTP. `now()` gives the time in milliseconds.
 */
export async function openServices(
  config,
  {
    now = Date.now,
    logger = createLogger(),
    mailer = createMailer(config),
  } = {},
) {
  const db = await openDatabase(config.databaseUrl, logger);
  const keys = createKeys(config.secretKey);
  const links = createLinks(config.publicUrl, keys);
  const records = createRecords({ db, links, now });
  const close = () => db.destroy();
  return { config, now, logger, mailer, db, keys, links, records, close };
}
