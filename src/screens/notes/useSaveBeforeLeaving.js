import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { DISCARD_QUESTION } from '../../hooks/useLeaveGuard.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { useDraftState } from './useDraft.js';

/** Holds the screen until its draft is kept, and asks only if it cannot be. */
export function useSaveBeforeLeaving(session) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const unqueued = useDraftState(session, state => state.unqueued);

  const leaving = useTask(async ({ data }) => {
    await session.queue();
    const question = { ...DISCARD_QUESTION, body: session.state().failure };
    if (session.isKept() || (await sheets.confirm(question))) {
      navigation.dispatch(data.action);
    }
  });
  usePreventRemove(unqueued, leaving.run);
}
