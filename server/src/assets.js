import { readFileSync } from 'node:fs';

export const readAsset = (name, encoding) =>
  readFileSync(new URL(`../assets/${name}`, import.meta.url), encoding);
