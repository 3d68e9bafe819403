import { dayIn } from '@footround/domain/days';
import { LIMITS } from '@footround/domain/limits';
import { identityKey } from '@footround/domain/patients/duplicates';
import express from 'express';
import { eachRecord, timeZoneOf } from '../records/walk.js';
import { readInThread } from './readInThread.js';
import { readPatientFile } from './readPatientFile.js';

// A larger file can take seconds, for which other requests must not wait.
const QUICK_BYTES = 16 * 1024;

// Whatever it is labelled, since phones and browsers disagree on a CSV's type.
const fileBody = express.raw({ type: () => true, limit: LIMITS.importBytes });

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
    router.post('/import/patients', signedIn, fileBody, async (req, res) => {
      const { session, body = Buffer.alloc(0) } = req;
      const json = await previewImport(services, session.practitionerId, body);
      res.type('json').send(json);
    });
  },
};
