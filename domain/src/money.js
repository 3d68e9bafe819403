export const CURRENCY_SYMBOLS = { GBP: '£', EUR: '€' };

const AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

/** Minor units from an amount as people type it, or null if it is unclear. */
export function parseMoney(text) {
  const match = AMOUNT.exec(text.trim().replace(/^[£€]\s*|\s*[£€]$/g, ''));
  if (!match || !(match[1] || match[2])) {
    return null;
  }
  const [, whole, fraction = ''] = match;
  return Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
}

/** 125000 → "1250.00", as an input field holds it. */
export function plainMoney(minor) {
  const digits = String(Math.abs(minor)).padStart(3, '0');
  return `${minor < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** 125000 → "£1,250.00". */
export function formatMoney(minor, currency) {
  const grouped = plainMoney(Math.abs(minor)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${minor < 0 ? '-' : ''}${CURRENCY_SYMBOLS[currency]}${grouped}`;
}

/** 3800 → "£38", for buttons and tiles. */
export const briefMoney = (minor, currency) =>
  formatMoney(minor, currency).replace(/\.00$/, '');

const RATE_SCALE = 10_000;

/** An amount times a rate of up to four decimals, in integers, half up. */
export function shareOf(minor, rate) {
  const scaled = minor * Math.round(rate * RATE_SCALE) + RATE_SCALE / 2;
  return (scaled - (scaled % RATE_SCALE)) / RATE_SCALE;
}
