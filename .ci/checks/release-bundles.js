#!/usr/bin/env node
// Makes each platform's release bundle and bytecode as Gradle and Xcode do, and
// checks what went into them.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SERVER_URL = 'https://footround.example';
const SHIPPED =
  /^(__prelude__|(index\.js|App\.jsx|app\.json|package\.json)$|(src|assets|domain\/src|(domain\/)?node_modules)\/)/;
const OUR_TEST = /^(src|domain\/src)\/.*\.test\.jsx?$/;
const HERMESC_FOLDERS = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
};

const root = path.join(import.meta.dirname, '../..');
const folder = mkdtempSync(path.join(tmpdir(), 'footround-bundles-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

const run = (command, args, env) =>
  spawnSync(command, args, {
    cwd: root,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });

const mustPass = ({ status, error, stdout, stderr }) =>
  assert.equal(status, 0, error ?? stdout + stderr);

const megabytes = file => `${(statSync(file).size / 1e6).toFixed(1)} MB`;

const bundle = (platform, file, serverUrl) =>
  run(
    'npx',
    [
      ...['react-native', 'bundle', '--entry-file', 'index.js'],
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', file, '--sourcemap-output', `${file}.map`],
    ],
    { FOOTROUND_SERVER_URL: serverUrl },
  );

function checkContents(file) {
  const sources = JSON.parse(readFileSync(`${file}.map`)).sources.map(source =>
    path.relative(root, path.resolve(root, source)),
  );
  assert(sources.includes('App.jsx'), 'The source map does not list the app');
  assert.deepEqual(
    sources.filter(source => !SHIPPED.test(source) || OUR_TEST.test(source)),
    [],
  );
  const code = readFileSync(file, 'utf8');
  assert(code.includes(SERVER_URL), 'The server’s address is missing');
  assert(!code.includes('localhost:4000'), 'The debug address was left in');
}

function compile(file) {
  const machine = `${process.platform} ${process.arch}`;
  if (!HERMESC_FOLDERS[machine]) {
    return `NO BYTECODE, since hermesc has no build for ${machine}`;
  }
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[machine]}/hermesc`;
  const output = `${file}.hbc`;
  mustPass(run(hermesc, ['-O', '-w', '-emit-binary', '-out', output, file]));
  return `${megabytes(output)} of bytecode`;
}

for (const url of ['', 'http://footround.example']) {
  const { status, stderr } = bundle('android', path.join(folder, 'no'), url);
  assert.notEqual(status, 0, `A release was built for "${url}"`);
  assert.match(stderr, /FOOTROUND_SERVER_URL set to an https/);
}
console.log('A release without an https server is refused.');

for (const platform of ['android', 'ios']) {
  const file = path.join(folder, `${platform}.js`);
  mustPass(bundle(platform, file, SERVER_URL));
  checkContents(file);
  console.log(`${platform}: ${megabytes(file)} of source, ${compile(file)}`);
}
