#!/usr/bin/env node
// Every installed library with native code must be linked on both platforms.
// Autolinking reads only package.json, so it misses one that came as a peer.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

process.chdir(path.join(import.meta.dirname, '../..'));

const hasNativeCode = folder =>
  existsSync(folder) &&
  (existsSync(`${folder}/android/src`) ||
    readdirSync(folder).some(name => name.endsWith('.podspec')));

const { packages } = JSON.parse(readFileSync('package-lock.json'));
const native = Object.keys(packages)
  .filter(folder => folder !== 'node_modules/react-native')
  .filter(hasNativeCode)
  .map(folder => path.resolve(folder))
  .sort();
assert(native.length > 0, 'No native library is installed');

const { dependencies, project } = JSON.parse(
  execSync('npx react-native config'),
);
for (const platform of ['android', 'ios']) {
  assert(project[platform], `There is no ${platform} project`);
  const linked = Object.values(dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ root }) => root);
  assert.deepEqual(linked.sort(), native);
  console.log(`${platform}: all ${linked.length} native libraries are linked.`);
}
