import { dayIn, MINUTE_MS } from '@footround/domain/days';
import { LIMITS } from '@footround/domain/limits';
import { identityKey } from '@footround/domain/patients/duplicates';
import { rawBody } from '../http/input.js';
import { localLimit } from '../rateLimits/limiters.js';
import { eachRecord, timeZoneOf } from '../records/walk.js';
import { readInThread } from './readInThread.js';
import { readPatientFile } from './readPatientFile.js';

// A larger file can take seconds, for which other requests must not wait.
const QUICK_BYTES = 16 * 1024;
const FILES_PER_ACCOUNT = { count: 30, perMs: MINUTE_MS };

// Whatever it is labelled, since phones and browsers disagree on a CSV's type.
const fileBody = rawBody(LIMITS.importBytes);

async function previewImport({ records, now }, practitionerId, bytes) {
  const account = records.read(practitionerId);
  const listedKeys = new Set();
  for await (const patient of eachRecord(account, 'patient')) {
    if (!patient.archived) {
      listedKeys.add(identityKey(patient));
    }
  }
  const today = dayIn(await timeZoneOf(account), now());
  return bytes.length > QUICK_BYTES
    ? readInThread(bytes, { today, listedKeys })
    : JSON.stringify(readPatientFile(bytes, { today, listedKeys }));
}

export const patientImport = {
  routes({ router, signedIn }, services) {
    const files = localLimit(FILES_PER_ACCOUNT);
    router.post('/import/patients', signedIn, fileBody, async (req, res) => {
      const { session, body = Buffer.alloc(0) } = req;
      await files.take(session.practitionerId);
      const json = await previewImport(services, session.practitionerId, body);
      res.type('json').send(json);
    });
  },
};
