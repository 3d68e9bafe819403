#!/usr/bin/env node
// Shows that the simulation can fail: each rule is broken in turn, and must be caught.
import assert from 'node:assert/strict';
import { playInProcess } from '../../test/simulation/playInProcess.js';

const HOOKS = new URL('../../test/simulation/breakRule.js', import.meta.url);

const BROKEN_RULES = {
  'a locked note never changes': {
    file: 'merge/rules/note.js',
    from: "current?.status !== 'locked' && (locks || newer)",
    to: "locks || (current?.status !== 'locked' && newer)",
  },
  'addenda are the union of both copies': {
    file: 'merge/rules/note.js',
    from: 'current?.addenda ?? [], incoming.addenda',
    to: 'incoming.addenda',
  },
  'text that loses a conflict comes back': {
    file: 'merge/rules/note.js',
    from: "merge.report('noteText', lost);",
    to: '',
  },
  'a skipped number goes only to the invoice that had it': {
    file: 'merge/numbering.js',
    from: 'wasConfirmed || seq >= practice.numberFloor',
    to: 'true',
  },
  'a balance is the sum of its payments': {
    file: 'merge/derive.js',
    from: "among(writes, 'invoice', 'payment')",
    to: "among(writes, 'invoice')",
  },
  'a failed patient deletion cancels no visit': {
    file: 'merge/mergeWrites.js',
    from: 'revertCancellations(set, readable, id, context);',
    to: '',
  },
  'a pull never overwrites a queued edit': {
    file: 'store/receive.js',
    from: 'queued.has(keyOf(record))',
    to: 'false',
  },
  'only the version that was sent is settled': {
    file: 'store/receive.js',
    from: 'unedited.has(seqs[index])',
    to: 'true',
  },
};

for (const [rule, data] of Object.entries(BROKEN_RULES)) {
  const setUp = `import { register } from 'node:module';
    register(${JSON.stringify(HOOKS)}, ${JSON.stringify({ data })});`;
  const failure = await playInProcess(1, 2000, [
    `--import=data:text/javascript,${encodeURIComponent(setUp)}`,
  ]);
  assert(failure, `The simulation passed without the rule that ${rule}`);
  console.log(`Without "${rule}": ${failure.split('\n')[0]}`);
}
