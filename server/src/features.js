import { auth } from './auth/feature.js';
import { cards } from './cards/feature.js';
import { deletion } from './deletion/feature.js';
import { dataExport } from './export/feature.js';
import { health } from './health/feature.js';
import { patientImport } from './import/feature.js';
import { invoices } from './invoices/feature.js';
import { rateLimits } from './rateLimits/feature.js';
import { sync } from './sync/feature.js';

/**
 * Every feature of the server. Each may have:
 * - `routes({ router, signedIn }, services)`. The `signedIn` middleware sets
 *   `req.session` to `{ id, practitionerId }`.
 * - `jobs`: a list of `{ name, everyMs, run(services, signal) }`, each run by
 *   one instance at a time. The signal aborts when the job should stop early.
 * - `afterRestore(services)`, run on a restored backup before it is served. It
 *   must be safe to run twice.
 */
export const FEATURES = [
  health,
  rateLimits,
  auth,
  sync,
  invoices,
  cards,
  dataExport,
  patientImport,
  deletion,
];
