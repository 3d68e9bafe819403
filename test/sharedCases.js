import { readFileSync } from 'node:fs';
import path from 'node:path';

/**
 * Runs `check(entry)`, which throws on a mismatch, over a JSON list of cases kept
 * outside the repository. Any failure, or an empty list, fails the process.
 */
export function checkSharedCases(file, check) {
  const folder = process.env.SHARED_DIR || '../shared';
  const cases = JSON.parse(
    readFileSync(path.join(folder, 'cases', file), 'utf8'),
  );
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
