import { buffer } from 'node:stream/consumers';
import { create as readFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { readAsset } from '../assets.js';
import { columns, text } from './blocks.js';
import { TYPE } from './style.js';

const MARGINS = { top: 52, left: 52, right: 52, bottom: 68 };
const FOOTER_FROM_EDGE = 44;

function loadFont(name) {
  const font = readFont(readAsset(`fonts/${name}.ttf`));
  // A glyph remembers the letters that it was first met for. One first met as
  // part of an accented letter would have none, and not copy out of later PDFs.
  font.characterSet.forEach(point => font.glyphForCodePoint(point));
  return font;
}

// Parsing a font takes longer than the rest of a PDF, so documents share them.
let fonts;

/**
 * An A4 document that blocks (see blocks.js) flow down. `finish()` resolves to
 * its bytes, with `footer` and the page number on each page.
 */
export function createDocument({ title, author, footer }) {
  fonts ??= {
    regular: loadFont('Inter-Regular'),
    bold: loadFont('Inter-Bold'),
  };
  const doc = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    font: null,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: title, Author: author, Creator: 'Footround' },
  });
  Object.entries(fonts).forEach(([name, font]) => doc.registerFont(name, font));

  const width = doc.page.width - MARGINS.left - MARGINS.right;
  let y = MARGINS.top;

  /** Keeps a block whole, on a new page if need be, there under `header`. */
  function add(block, { gap = 0, header } = {}) {
    const height = block.height(doc, width);
    if (y + gap + height > doc.page.maxY() && y > MARGINS.top) {
      doc.addPage();
      y = MARGINS.top;
      if (header) {
        add(header);
      }
    } else {
      y += gap;
    }
    block.draw(doc, MARGINS.left, y, width);
    y += height;
  }

  /** Adds a text block that may be too long for a page, and so runs on. */
  function addRunning(block, { gap = 0 } = {}) {
    y = block.run(doc, MARGINS.left, y + gap, width);
  }

  function finish() {
    const { count } = doc.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      doc.switchToPage(page);
      columns([
        [text(footer, TYPE.small)],
        [text(`Page ${page + 1} of ${count}`, TYPE.small, 'right'), 80],
      ]).draw(doc, MARGINS.left, doc.page.height - FOOTER_FROM_EDGE, width);
    }
    doc.end();
    return buffer(doc);
  }

  return { add, addRunning, finish };
}
