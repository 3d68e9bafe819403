import { useEffect } from 'react';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useToast } from '../../hooks/useToast.js';
import { queueLeftoverDrafts } from '../../store/notes/draftSession.js';

/** Sends on any autosave that is found when the practice opens. */
export default function DraftRecovery() {
  const runtime = useRuntime();
  const toast = useToast();
  useEffect(() => {
    queueLeftoverDrafts(runtime).catch(error =>
      toast.error(`A draft note could not be synced. ${error.message}`),
    );
  }, [runtime, toast]);
  return null;
}
