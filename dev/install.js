// Installs the packages if any are missing, so it may import none itself.
// Given a folder with a lock file of its own, it installs that folder's.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const root = new URL(`../${process.argv[2] ?? '.'}/`, import.meta.url);

function readJson(path) {
  const file = new URL(path, root);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

function isInstalled([folder, { version, link, optional, devOptional }]) {
  const installed = readJson(`${folder}/package.json`);
  return installed
    ? link || installed.version === version
    : optional || devOptional;
}

// An install with no scripts, or a change of Node, leaves it unusable.
function sqliteLoads() {
  try {
    const Database = createRequire(root)('better-sqlite3');
    return Boolean(new Database(':memory:').close());
  } catch {
    return false;
  }
}

function run(command) {
  console.log(`Running "${command}". This can take a few minutes.`);
  const options = { cwd: root, shell: true, stdio: 'inherit' };
  process.exitCode = spawnSync(command, options).status ?? 1;
}

const packages = Object.entries(readJson('package-lock.json').packages).filter(
  ([folder]) => folder.includes('node_modules/'),
);

if (!packages.every(isInstalled)) {
  run('npm ci --include=dev --no-audit --no-fund');
} else if (!sqliteLoads()) {
  run('npm rebuild better-sqlite3');
}
