import { fieldsInWords } from '@footround/domain/notes/words';
import {
  Button,
  Loaded,
  SectionCard,
  Text,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { lostTexts } from '../../../store/notes/notes.js';
import { resolveConflict } from '../../../store/practice/conflicts.js';

const DISMISS_QUESTION = {
  title: 'Leave this text out?',
  body: 'It will not be offered again.',
  confirmLabel: 'Leave it out',
  cancelLabel: 'Decide later',
  danger: true,
};

/** Text that lost when two phones wrote one note. `onKeep` gets `{ id, fields, text }`. */
export default function LostTexts({ noteId, catalogue, keepLabel, onKeep }) {
  const sheets = useSheets();
  const query = useQuery(lostTexts, noteId);
  const dismissing = useAction(resolveConflict);

  async function dismiss(id) {
    if (await sheets.confirm(DISMISS_QUESTION)) {
      await dismissing.run(id);
    }
  }

  // There is seldom any, so nothing stands in for it while it is read.
  if (query.error) {
    return <Loaded query={query} />;
  }
  return query.data?.map(({ id, fields }) => {
    const text = fieldsInWords(fields, catalogue);
    return (
      <SectionCard
        key={id}
        stripe="warning"
        tone="warning"
        icon="cellphone-text"
        title="Text that is not in this note"
        hint="This note was written on two phones, and this part was left out."
      >
        <Text selectable>{text}</Text>
        <Button
          label={keepLabel}
          variant="secondary"
          compact
          onPress={() => onKeep({ id, fields, text })}
        />
        <Button
          label="Not needed"
          variant="quiet"
          compact
          onPress={() => dismiss(id)}
        />
      </SectionCard>
    );
  });
}
