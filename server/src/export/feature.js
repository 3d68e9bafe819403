import { pipeline } from 'node:stream/promises';
import { dayIn, MINUTE_MS } from '@footround/domain/days';
import { downloadRequest } from '@footround/domain/downloads';
import { compressed } from '../http/compressed.js';
import { HttpError } from '../http/HttpError.js';
import { jsonBody, readInput } from '../http/input.js';
import { localLimit } from '../rateLimits/limiters.js';
import { timeZoneOf } from '../records/walk.js';
import { createDownloadLink, openDownloadLink } from './downloadLinks.js';
import { everything } from './everything.js';
import { recordPdf } from './recordPdf.js';
import { sheet } from './sheets.js';

const FILES_PER_ACCOUNT = { count: 60, perMs: MINUTE_MS };

async function findPatient(account, { patientId }) {
  const patient = await account.get('patient', patientId);
  if (!patient || !(await account.practice())) {
    throw new HttpError(
      404,
      'not_found',
      'This patient is not on the server. Check Sync status, then try again.',
    );
  }
  return patient;
}

/** The file that a request asks for, as its `name` and its `pieces`. */
async function fileFor(services, practitionerId, request) {
  const account = services.records.read(practitionerId);
  const timeZone = await timeZoneOf(account);
  const today = dayIn(timeZone, services.now());
  if (request.kind === 'export') {
    const pieces = everything(services, practitionerId);
    return { name: `footround-${today}.json`, pieces };
  }
  if (request.kind === 'patientRecord') {
    const patient = await findPatient(account, request);
    const pieces = [await recordPdf(account, patient, today)];
    return { name: `patient-record-${today}.pdf`, pieces };
  }
  const pieces = sheet(account, request, timeZone);
  return { name: `footround-${request.kind}-${today}.csv`, pieces };
}

function routes({ router, signedIn }, services) {
  const files = localLimit(FILES_PER_ACCOUNT);

  async function send(res, { practitionerId, request }) {
    await files.take(practitionerId);
    const { name, pieces } = await fileFor(services, practitionerId, request);
    await pipeline(pieces, res.attachment(name)).catch(error => {
      // A reader who gives up is no fault of the server's.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    });
  }

  router.get('/export', signedIn, compressed, (req, res) =>
    send(res, { ...req.session, request: { kind: 'export' } }),
  );

  router.post('/downloads', signedIn, jsonBody(), async (req, res) => {
    const request = readInput(downloadRequest, req.body);
    if (request.kind === 'patientRecord') {
      const account = services.records.read(req.session.practitionerId);
      await findPatient(account, request);
    }
    res.json({ url: createDownloadLink(services, req.session, request) });
  });

  router.get('/downloads/:token', compressed, async (req, res) =>
    send(res, await openDownloadLink(services, req.params.token)),
  );
}

export const dataExport = { routes };
