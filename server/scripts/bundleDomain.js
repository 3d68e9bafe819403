// npm bundles nothing of a hoisted workspace, so `domain` is copied into the
// server's own node_modules for as long as the packing takes.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const source = new URL('../../domain/', import.meta.url);
const scope = new URL('../node_modules/@footround/', import.meta.url);
const copy = new URL('domain/', scope);

rmSync(scope, { recursive: true, force: true });

if (process.argv[2] === 'add') {
  cpSync(new URL('src', source), new URL('src', copy), {
    recursive: true,
    filter: file => !file.endsWith('.test.js'),
  });
  // npm would take its dependencies to be bundled too. The server repeats them.
  const { dependencies, ...manifest } = JSON.parse(
    readFileSync(new URL('package.json', source)),
  );
  writeFileSync(new URL('package.json', copy), JSON.stringify(manifest));
}
