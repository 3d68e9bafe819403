import { LIMITS } from '@footround/domain/limits';
import {
  findHeader,
  HEADER_WITHIN_ROWS,
  readList,
} from '@footround/domain/patientFile/readList';
import { tooManyRows } from '@footround/domain/patientFile/refusals';
import { RuleError } from '@footround/domain/RuleError';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
// A spreadsheet's own limit. It may save that many, nearly all of them empty.
const MOST_LINES = 2 ** 20;
const [QUOTE, CR, LF, A, Z] = Buffer.from('"\r\nAz');

const notCsv = () =>
  new RuleError(
    'not_csv',
    'This is not a CSV file. In your spreadsheet, choose Save As, then CSV UTF-8.',
  );

// A rough count on the bytes, since decoding a large file takes seconds.
function refuseLongFile(bytes) {
  let lines = 0;
  let rows = 0;
  let quoted = false;
  let lettered = false;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      quoted = !quoted;
    } else if (byte >= A && byte <= Z) {
      lettered = true;
    } else if (byte === CR || byte === LF) {
      lines += 1;
      rows += lettered && !quoted ? 1 : 0;
      lettered = false;
    }
  }
  // A line may end in two bytes.
  if (rows > LIMITS.importRows + HEADER_WITHIN_ROWS || lines > 2 * MOST_LINES) {
    throw tooManyRows();
  }
}

function toText(bytes) {
  try {
    return iconv.decode(bytes, chardet.detect(bytes));
  } catch {
    throw notCsv();
  }
}

function parse(text, delimiter, preview) {
  // People type a space after the comma, which would hide an opening quote.
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *((?:"[^"]*"){1,999}) *`,
    'gm',
  );
  const tight = text.replace(quotedCell, '$1$2');
  return Papa.parse(tight, { delimiter, newline: '\n', preview });
}

// A title row misleads a count of separators, so the header decides.
function separatorOf(text) {
  const counts = SEPARATORS.map(
    each => findHeader(parse(text, each, HEADER_WITHIN_ROWS).data).count,
  );
  return SEPARATORS[counts.indexOf(Math.max(...counts))];
}

function readTable(bytes) {
  refuseLongFile(bytes);
  const text = toText(bytes).replace(/\r\r?\n|\r/g, '\n');
  if (!text.trim()) {
    throw new RuleError('empty_file', 'This file is empty.');
  }
  const { data, errors } = parse(text, separatorOf(text));
  if (text.includes('\0') && findHeader(data).count < 2) {
    throw notCsv();
  }
  if (errors.length) {
    throw new RuleError(
      'malformed_csv',
      `Row ${errors[0].row + 1} has a quote (") that is not closed at the end of its cell. Close it or remove it.`,
    );
  }
  return data;
}

/** A CSV file's patients (see readList), or a RuleError that says why not. */
export const readPatientFile = (bytes, practice) =>
  readList(readTable(bytes), practice);
