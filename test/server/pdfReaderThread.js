import { parentPort } from 'node:worker_threads';
import { extractText } from 'unpdf';

parentPort.on('message', async bytes =>
  parentPort.postMessage((await extractText(bytes)).text),
);
