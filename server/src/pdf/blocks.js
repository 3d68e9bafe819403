// The parts of a PDF. Each has `height(doc, width)` and `draw(doc, x, y, width)`,
// so that a page can end before a part that would not fit.
import { encode } from 'uqr';
import { COLORS, TYPE } from './style.js';

const LINE_GAP = 2;
const COLUMN_GAP = 14;

const sum = numbers => numbers.reduce((total, each) => total + each, 0);

// Composed letters have glyphs of their own. Control codes have none.
const printable = words =>
  String(words)
    .normalize()
    .replace(/[^\P{Cc}\n]/gu, ' ');

// A word this long may not fit its column.
const LONG_WORD = /[^\s/-]{40,}/g;
const LETTER = /\P{M}\p{M}*|\p{M}+/gu;
// Letters side by side can be a little wider than their widths add up to.
const KERNING_ROOM = 0.97;

// PDFKit would cut it by shaping one beginning after another, which takes seconds.
function cutToFit(doc, word, width) {
  let used = 0;
  return word.replace(LETTER, letter => {
    const own = doc.widthOfString(letter);
    const fits = used + own <= width * KERNING_ROOM;
    used = fits ? used + own : own;
    return fits ? letter : `\n${letter}`;
  });
}

export function text(words, face = TYPE.body, align = 'left') {
  const whole = printable(words);
  const content = (doc, width) =>
    whole.replace(LONG_WORD, word => cutToFit(doc, word, width));
  const styled = doc => doc.font(face.font).fontSize(face.size);
  const options = width => ({ width, align, lineGap: LINE_GAP });
  const write = (doc, x, y, settings) =>
    styled(doc)
      .fillColor(face.color)
      .text(content(doc, settings.width), x, y, settings).y;
  return {
    height: (doc, width) =>
      styled(doc).heightOfString(content(doc, width), options(width)),
    draw: (doc, x, y, width) =>
      write(doc, x, y, { ...options(width), height: Infinity }),
    run: (doc, x, y, width) => write(doc, x, y, options(width)),
  };
}

/** Blocks one under another. Falsy ones are left out. */
export function stack(children, gap = 0) {
  const blocks = children.filter(Boolean);
  return {
    height: (doc, width) =>
      sum(blocks.map(block => block.height(doc, width) + gap)) - gap,
    draw(doc, x, top, width) {
      let y = top;
      for (const block of blocks) {
        block.draw(doc, x, y, width);
        y += block.height(doc, width) + gap;
      }
    },
  };
}

/** Blocks side by side, each as `[block, width]`. Those with none share the rest. */
export function columns(cells, gap = COLUMN_GAP) {
  function layOut(width) {
    const taken = sum(cells.map(([, fixed = 0]) => fixed + gap)) - gap;
    const share = (width - taken) / cells.filter(([, fixed]) => !fixed).length;
    return cells.map(([block, fixed = share]) => [block, fixed]);
  }
  return {
    height: (doc, width) =>
      Math.max(...layOut(width).map(([block, own]) => block.height(doc, own))),
    draw(doc, left, y, width) {
      let x = left;
      for (const [block, own] of layOut(width)) {
        block.draw(doc, x, y, own);
        x += own + gap;
      }
    },
  };
}

/** A block with room around it, on a rounded `tint` or over a rule. */
export function box(block, { padX = 0, padY = 0, tint, ruled }) {
  const height = (doc, width) => block.height(doc, width - 2 * padX) + 2 * padY;
  return {
    height,
    draw(doc, x, y, width) {
      if (tint) {
        doc.roundedRect(x, y, width, height(doc, width), 6).fill(tint);
      }
      if (ruled) {
        doc.rect(x, y + height(doc, width), width, 0.5).fill(COLORS.rule);
      }
      block.draw(doc, x + padX, y + padY + LINE_GAP / 2, width - 2 * padX);
    },
  };
}

export const linked = (block, url) => ({
  height: block.height,
  draw(doc, x, y, width) {
    block.draw(doc, x, y, width);
    doc.link(x, y, width, block.height(doc, width), url);
  },
});

/** A square as wide as its column. It needs white space around it to scan. */
export const qrCode = content => ({
  height: (doc, width) => width,
  draw(doc, x, y, width) {
    const { data, size } = encode(content, { ecc: 'M', border: 0 });
    doc
      .save()
      .translate(x, y)
      .scale(width / size);
    data.forEach((cells, row) =>
      cells.forEach((dark, column) => dark && doc.rect(column, row, 1, 1)),
    );
    doc.fill(COLORS.text).restore();
  },
});

export const nothing = stack([]);
