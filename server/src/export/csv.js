import { FORMULA } from '@footround/domain/patientFile/cells';
import Papa from 'papaparse';

// Without it, Excel reads UTF-8 as its own code page and spoils every accent.
const BYTE_ORDER_MARK = '\ufeff';
const LINES_A_PIECE = 200;

const line = cells =>
  Buffer.from(`${Papa.unparse([cells], { escapeFormulae: FORMULA })}\r\n`);

/** The pieces of a CSV file. `rows` yields `{ order, cells }` in any order. */
export async function* csv(headings, rows) {
  const lines = [];
  for await (const { order, cells } of rows) {
    lines.push({ order, bytes: line(cells) });
  }
  const { compare } = new Intl.Collator('en-GB', { numeric: true });
  lines.sort((a, b) => compare(a.order, b.order));

  yield BYTE_ORDER_MARK + line(headings);
  for (let from = 0; from < lines.length; from += LINES_A_PIECE) {
    const piece = lines.slice(from, from + LINES_A_PIECE);
    yield Buffer.concat(piece.map(each => each.bytes));
  }
}
