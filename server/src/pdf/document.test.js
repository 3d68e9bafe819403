import { startPdfReader } from '../../../test/server/pdfReader.js';
import { text } from './blocks.js';
import { createDocument } from './document.js';

test('running text goes on over pages, and what follows comes after it', async () => {
  const words = Array.from({ length: 2000 }, (_, at) => `w${at % 50}`);
  const pdf = createDocument({ title: 'Long', author: 'Us', footer: 'Foot' });
  pdf.addRunning(text(words.join(' ')));
  pdf.add(text('The end'));

  const reader = startPdfReader();
  const pages = await reader.pages(await pdf.finish()).finally(reader.close);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join(' ').match(/w\d+/g)).toEqual(words);
  expect(pages.at(-1)).toContain('The end');
});
