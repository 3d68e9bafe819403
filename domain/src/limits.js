// Sizes that phone and server both hold to. Text is counted in characters.
export const LIMITS = {
  signInCode: 8,
  name: 60,
  line: 200,
  address: 500,
  shortText: 4000,
  noteText: 20000,
  listItems: 200,
  invoiceLines: 200,
  quantity: 99,
  unitMinor: 10_000_000,
  amountMinor: 1_000_000_000,
  invoiceSeq: 99_999_999,
  recordChars: 400_000,
  batchWrites: 500,
  // Well inside bodyBytes, and sent before the app's timeout at 64 kbit/s.
  batchChars: 240_000,
  bodyBytes: 5 * 1024 * 1024,
  // The stored records that one batch may name, with their parents.
  batchStoredBytes: 16 * 1024 * 1024,
  importBytes: 10 * 1024 * 1024,
  importRows: 20000,
};
