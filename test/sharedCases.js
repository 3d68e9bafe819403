import { readFileSync } from 'node:fs';
import path from 'node:path';

export const sharedPath = file =>
  path.join(process.env.SHARED_DIR || '../shared', file);

export const readShared = file => readFileSync(sharedPath(file), 'utf8');

/**
 * Runs `check(entry)`, which throws on a mismatch, over a JSON list of cases kept
 * outside the repository. Any failure, or an empty list, fails the process.
 */
export function checkSharedCases(file, check) {
  const cases = JSON.parse(readShared(`cases/${file}`));
  let passed = 0;
  for (const entry of cases) {
    try {
      check(entry);
      passed++;
    } catch (error) {
      console.error(`${JSON.stringify(entry)}\n${error.message}\n`);
    }
  }
  console.log(`${file}: ${passed} of ${cases.length} cases pass`);
  if (!passed || passed < cases.length) {
    process.exitCode = 1;
  }
}
