// What Node or a browser has and a phone does not, from the source of Hermes
// 250829098.0.17 (lib/VM/JSLib) and React Native 0.86 (Libraries/Core).
const names = text => text.trim().split(/\s+/);

const globals = names(`
  Atomics FinalizationRegistry Iterator SharedArrayBuffer WebAssembly
  Buffer structuredClone TextDecoder DOMException
  Crypto CryptoKey SubtleCrypto
  BroadcastChannel MessageChannel MessageEvent MessagePort Worker
  ReadableStream WritableStream TransformStream
  CompressionStream DecompressionStream TextDecoderStream TextEncoderStream
  document location localStorage sessionStorage indexedDB
`);

const statics = {
  AbortSignal: names('abort any timeout'),
  Array: names('fromAsync'),
  Intl: names(`
    DisplayNames DurationFormat ListFormat Locale PluralRules
    RelativeTimeFormat Segmenter supportedValuesOf
  `),
  Map: names('groupBy'),
  Object: names('groupBy'),
  RegExp: names('escape'),
  Symbol: names('asyncDispose dispose species unscopables'),
  Uint8Array: names('fromBase64 fromHex'),
  URL: names('canParse parse'),
  crypto: names('randomUUID subtle'),
};

const methods = {
  AbortSignal: names('throwIfAborted'),
  Array: names('toSorted'),
  'Intl.DateTimeFormat': names('formatRange formatRangeToParts'),
  'Intl.NumberFormat': names('formatRange formatRangeToParts formatToParts'),
  Uint8Array: names('toBase64 toHex'),
};

module.exports = { globals, statics, methods };
