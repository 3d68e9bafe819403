// node test/simulation/play.js SEED COUNT [--shrink]
import { describeFailure, simulate } from './simulate.js';

const [seed, numRuns] = process.argv.slice(2).map(Number);
const endOnFailure = !process.argv.includes('--shrink');

const run = await simulate({ seed, numRuns, endOnFailure });
if (run.failed) {
  console.log(describeFailure(run));
  process.exitCode = 1;
}
