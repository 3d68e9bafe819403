import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { DISCARD_QUESTION } from '../../../hooks/useLeaveGuard.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import { useDraftState } from '../useDraft.js';

/** Says why a save failed, and holds the screen until the draft is kept or given up. */
export default function DraftGuard({ session }) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const toast = useToast();
  const unqueued = useDraftState(session, state => state.unqueued);
  const failure = useDraftState(session, state => state.failure);

  useEffect(() => {
    if (failure) {
      toast.error(failure);
    }
  }, [failure, toast]);

  const leaving = useTask(async ({ data }) => {
    await session.queue();
    const question = { ...DISCARD_QUESTION, body: session.state().failure };
    if (session.isKept() || (await sheets.confirm(question))) {
      navigation.dispatch(data.action);
    }
  });
  usePreventRemove(unqueued, leaving.run);
  return null;
}
