import { exampleMessage } from '@footround/domain/messages/example';
import { placeholdersIn } from '@footround/domain/messages/placeholders';
import { Notice, SectionTitle } from '../../../components/common/index.js';
import Bubble from '../../../components/messages/Bubble.jsx';
import { useToday } from '../../../hooks/useNow.js';
import { usePractice } from '../../../hooks/useSession.js';

export default function TemplatePreview({ kind, wording }) {
  const practice = usePractice();
  const today = useToday();
  const text = exampleMessage(kind, wording, { practice, today });
  const [unfilled] = placeholdersIn(text);
  if (!text) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Preview, for an example patient" />
      <Bubble text={text} />
      {unfilled && (
        <Notice
          tone="warning"
          body={
            unfilled === '{my phone}'
              ? 'Add your phone number in Practice details to fill {my phone}.'
              : `Nothing fills ${unfilled}, so this could not be sent.`
          }
        />
      )}
    </>
  );
}
