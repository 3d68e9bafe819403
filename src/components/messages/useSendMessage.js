import { useRuntime } from '../../hooks/useRuntime.js';
import { useTask } from '../../hooks/useTask.js';
import { sendMessage } from '../../store/messages/sendMessage.js';

/** sendMessage as a task: `run({ about })` sends the ready text in one tap. */
export function useSendMessage(options) {
  const runtime = useRuntime();
  return useTask(message => sendMessage(runtime, message), options);
}
