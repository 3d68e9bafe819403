import { useRuntime } from '../../hooks/useRuntime.js';
import { useTask } from '../../hooks/useTask.js';
import { useToast } from '../../hooks/useToast.js';
import { sendMessage } from '../../store/messages/sendMessage.js';

// By now the share sheet covers the button. On iOS it may never answer.
const GUARD_MS = 2000;

const settledOrSlow = promise =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, GUARD_MS);
    const finish = () => resolve(clearTimeout(timer));
    promise.then(finish, finish);
  });

/** sendMessage, as useTask would run it. `run({ about })` sends the ready text. */
export function useSendMessage({ onError } = {}) {
  const runtime = useRuntime();
  const toast = useToast();
  const guard = useTask(async message => {
    const sending = sendMessage(runtime, message);
    await settledOrSlow(sending);
    return { sending };
  });

  async function run(message) {
    const { ok, value } = await guard.run(message);
    try {
      return { ok, value: await value?.sending };
    } catch (error) {
      if (onError) {
        onError(error);
      } else {
        toast.error(error.message);
      }
      return { ok: false, error };
    }
  }

  return { run, busy: guard.busy };
}
