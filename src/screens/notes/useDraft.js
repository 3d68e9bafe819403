import { useSyncExternalStore } from 'react';

/** One value from a draft session's state. It must be stable until it changes. */
export const useDraftState = (session, select) =>
  useSyncExternalStore(session.subscribe, () => select(session.state()));

/** One field of the draft. Changes to the others do not redraw its user. */
export const useDraftField = (session, key) =>
  useDraftState(session, state => state.draft[key]);

/** One foot's findings, and `change(foot => foot)`. */
export function useFoot(session, side) {
  const foot = useDraftState(session, state => state.draft.footFindings[side]);
  const change = edit =>
    session.change(({ footFindings }) => ({
      footFindings: { ...footFindings, [side]: edit(footFindings[side]) },
    }));
  return [foot, change];
}
