export const YES = /^(y|yes|true|1)$/i;
export const NO = /^(n|no|false|0|none|none known|nil|nka|nkda)$/i;

/**
 * Text that a spreadsheet would run, and which is written behind an apostrophe.
 * A negative amount is left as the number that it is.
 */
export const FORMULA = /^(?!-\d+\.\d\d$)(['\s]*[=+\-@]|[\t\r])/;

/** What people put in a cell for which they have nothing. */
export const NOTHING = /^([-–—?]+|#?n\/a)$/i;

/** A cell's text, less the guards and decimals that spreadsheets add. */
export function readCell(cell) {
  const text = cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\v\f]/g, '\n')
    .replace(/\u00a0/g, ' ')
    .trim()
    .normalize();
  const guarded = text[0] === "'" && (FORMULA.test(text) || /^'\d/.test(text));
  return guarded
    ? text.slice(1)
    : text.replace(/^="([^"]*)"$/, '$1').replace(/^(\d+)\.0+$/, '$1');
}
