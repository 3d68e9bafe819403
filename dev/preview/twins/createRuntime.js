import { createRuntime as create } from '../../../src/sync/createRuntime.js';
import { handle } from '../handle.js';

export function createRuntime(settings) {
  handle.runtime = create(settings);
  return handle.runtime;
}
