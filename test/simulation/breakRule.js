// Module hooks that swap one piece of the source as it loads, leaving the file alone.
import assert from 'node:assert/strict';

let swap;

export function initialize(data) {
  swap = data;
}

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(swap.file)) {
    return loaded;
  }
  const source = String(loaded.source);
  assert(source.includes(swap.from), `${swap.file} lacks: ${swap.from}`);
  return { ...loaded, source: source.replace(swap.from, swap.to) };
}
