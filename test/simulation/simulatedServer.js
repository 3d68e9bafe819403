// The real server's operations on a real SQLite file, called without sockets so
// that a schedule runs the same way each time.
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import {
  authenticate,
  refreshSession,
  startSession,
} from '../../server/src/auth/sessions.js';
import { prepareRestored } from '../../server/src/commands/restore.js';
import {
  copyDatabase,
  removeDatabase,
} from '../../server/src/database/sqliteFiles.js';
import { toHttpError } from '../../server/src/http/handleErrors.js';
import { createPaymentLink } from '../../server/src/invoices/paymentLink.js';
import { openServices } from '../../server/src/services.js';
import { pull } from '../../server/src/sync/pull.js';
import { push } from '../../server/src/sync/push.js';
import { createFuse, Killed } from './fuse.js';

const EMAIL = 'practitioner@example.com';
// Small, so that most pulls take several pages and can be cut between them.
const PAGE = { records: 6, bytes: Infinity };

async function open(databaseUrl, now) {
  const config = {
    databaseUrl,
    publicUrl: 'http://127.0.0.1',
    secretKey: 'a key for the simulation and nothing else',
  };
  const services = await openServices(config, { now, mailer: null });
  // Kills here are of the process, not the machine.
  await services.db.raw('PRAGMA synchronous = OFF');
  return services;
}

/** Migrates a database once, for every schedule to start from a copy. */
export async function prepareEmptyDatabase(directory) {
  const services = await open(path.join(directory, 'empty'), Date.now);
  await services.close();
}

// A later write in the same batch can restore the patient, so an applied
// deletion is visible only in the push results.
async function pushAndRecordDeletions(
  services,
  session,
  body,
  deletedPatientIds,
) {
  const response = await push(services, session, body);
  for (const [index, { type, id, data }] of body.writes.entries()) {
    const isApplied = response.results[index].status === 'applied';
    if (type === 'patient' && data.archived && isApplied) {
      deletedPatientIds.add(id);
    }
  }
  return response;
}

async function routeRequest(services, request, deletedPatientIds) {
  const { method, url, params, data, headers } = request;
  const body = data && JSON.parse(data);
  if (url === '/auth/refresh') {
    return refreshSession(services, body.refreshToken);
  }
  const token = headers.Authorization?.replace('Bearer ', '');
  const session = await authenticate(services, token);
  if (url !== '/sync') {
    const invoiceId = url.split('/')[2];
    return {
      url: await createPaymentLink(services, session.practitionerId, invoiceId),
    };
  }
  return method === 'get'
    ? JSON.parse(await pull(services, session, params.since, PAGE))
    : pushAndRecordDeletions(services, session, body, deletedPatientIds);
}

export async function startSimulatedServer(directory, now) {
  const [empty, live, backup] = ['empty', 'live', 'backup'].map(name =>
    path.join(directory, name),
  );
  const fuse = createFuse();
  const deletedPatientIds = new Set();
  let services;

  async function startFrom(file) {
    await removeDatabase(live);
    await copyFile(file, live);
    services = await open(live, now);
    services.db.on('query', ({ method }) => {
      if (method === 'insert' || method === 'update') {
        fuse.burn();
      }
    });
  }

  await copyFile(empty, backup);
  await startFrom(empty);

  return {
    get services() {
      return services;
    },
    /** Ids of the patients whose deletion was ever applied. */
    deletedPatientIds,
    signIn: () => startSession(services, EMAIL),

    /** The answer to a request, or null if the server died after that many writes. */
    async answer(request, writesBeforeDeath) {
      fuse.set(writesBeforeDeath);
      try {
        const body = await routeRequest(services, request, deletedPatientIds);
        return { status: 200, data: JSON.stringify(body) };
      } catch (error) {
        if (error instanceof Killed) {
          return null;
        }
        const { status, code, message } = toHttpError(error);
        if (status >= 500) {
          throw error;
        }
        return { status, data: JSON.stringify({ error: { code, message } }) };
      } finally {
        fuse.set();
      }
    },

    backUp: () => copyDatabase(live, backup),
    async restore() {
      await services.close();
      await startFrom(backup);
      await prepareRestored(services);
    },
    close: () => services.close(),
  };
}
