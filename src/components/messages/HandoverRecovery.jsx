import { useEffect } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useToast } from '../../hooks/useToast.js';
import { logInterruptedHandovers } from '../../store/messages/log.js';

/** At start-up, logs a message that was with another app when this one was killed. */
export default function HandoverRecovery() {
  const toast = useToast();
  const { run } = useAction(logInterruptedHandovers);

  useEffect(() => {
    run().then(({ value: [entry] = [] }) => {
      if (entry) {
        toast.info(
          `Your message to ${entry.recipientName} is in Messages. If it didn’t go, mark it not sent.`,
        );
      }
    });
  }, [run, toast]);

  return null;
}
