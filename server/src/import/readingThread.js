import { parentPort, workerData } from 'node:worker_threads';
import { RuleError } from '@footround/domain/RuleError';
import { readPatientFile } from './readPatientFile.js';

try {
  const { bytes, practice } = workerData;
  const preview = readPatientFile(Buffer.from(bytes), practice);
  parentPort.postMessage({ json: JSON.stringify(preview) });
} catch (error) {
  if (!(error instanceof RuleError)) {
    throw error;
  }
  parentPort.postMessage({ refusal: [error.code, error.message] });
}
