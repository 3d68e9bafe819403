// Bank details as people type them, checked and tidied. A slip here would send
// every payer's money astray.
import { z } from 'zod';

const unspaced = z
  .string()
  .transform(typed => typed.replace(/[\s.–-]/g, '').toUpperCase());

export const sortCode = unspaced
  .pipe(z.string().regex(/^\d{6}$/, 'Enter six digits, such as 20-45-77'))
  .transform(digits => digits.match(/../g).join('-'));

export const accountNumber = unspaced.pipe(
  z.string().regex(/^\d{8}$/, 'Enter the account’s eight digits'),
);

// ISO 13616: with its first four characters moved to the end, and its letters
// read as 10 to 35, an IBAN leaves 1 when divided by 97.
function isIban(text) {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(text)) {
    return false;
  }
  const digits = (text.slice(4) + text.slice(0, 4)).replace(/[A-Z]/g, letter =>
    parseInt(letter, 36),
  );
  return (
    [...digits].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0) ===
    1
  );
}

export const iban = unspaced
  .pipe(
    z.string().refine(isIban, 'That is not a valid IBAN. Check each character'),
  )
  .transform(text => text.match(/.{1,4}/g).join(' '));
