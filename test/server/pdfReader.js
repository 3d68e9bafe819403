import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** Reads PDFs in a thread, since PDF.js cannot load inside Jest's module system. */
export function startPdfReader() {
  const worker = new Worker(new URL('./pdfReaderThread.js', import.meta.url));
  return {
    /** Resolves to each page's text, with single spaces. One at a time. */
    async pages(bytes) {
      worker.postMessage(new Uint8Array(bytes));
      const [pages] = await once(worker, 'message');
      return Array.from(pages, page => page.replace(/\s+/g, ' '));
    },
    close: () => worker.terminate(),
  };
}
