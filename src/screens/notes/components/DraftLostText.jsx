import { restoreLostText } from '@footround/domain/notes/lostText';
import { useAction } from '../../../hooks/useAction.js';
import { resolveConflict } from '../../../store/practice/conflicts.js';
import LostTexts from './LostTexts.jsx';

/** While the note is still a draft, lost text can go straight back into it. */
export default function DraftLostText({ session, ...props }) {
  const dismissing = useAction(resolveConflict);

  async function restore({ id, fields }) {
    session.change(draft => restoreLostText(draft, fields));
    if (await session.queue()) {
      await dismissing.run(id);
    }
  }

  return <LostTexts {...props} keepLabel="Add to this note" onKeep={restore} />;
}
