import { useRuntime } from './useRuntime.js';
import { useTask } from './useTask.js';

/** A store action as a task: `const { ok, value } = await run(argument)`. */
export function useAction(action, options) {
  const runtime = useRuntime();
  return useTask(argument => runtime.store.act(action, argument), options);
}
