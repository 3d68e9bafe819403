import { copyVisit } from '@footround/domain/notes/copy';
import { withWording } from '@footround/domain/notes/phrases';
import { StyleSheet } from 'react-native';
import { Button, Row, Sheet } from '../../../components/common/index.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useDraftField } from '../useDraft.js';
import CopiedAddenda from './CopiedAddenda.jsx';
import TemplateList from './TemplateList.jsx';

function TemplateChooser({ close }) {
  return (
    <Sheet title="Use a template" subtitle="It adds to what you have written">
      <TemplateList onChoose={close} />
    </Sheet>
  );
}

/** The two ways to begin with more than an empty note. */
export default function QuickStart({ session, lastNote, catalogue }) {
  const sheets = useSheets();
  const copied = Boolean(useDraftField(session, 'copiedFrom'));

  async function chooseTemplate() {
    const template = await sheets.open(TemplateChooser);
    if (template) {
      session.change(draft => withWording(draft, template));
    }
  }

  return (
    <>
      <Row gap="sm" wrap>
        {lastNote && (
          <Button
            label={copied ? 'Last visit copied' : 'Copy last visit'}
            icon={copied ? 'check' : 'content-copy'}
            variant="secondary"
            compact
            disabled={copied}
            style={styles.button}
            onPress={() =>
              session.change(draft => copyVisit(draft, lastNote, catalogue))
            }
          />
        )}
        <Button
          label="Template"
          icon="text-box-outline"
          variant="secondary"
          compact
          style={styles.button}
          onPress={chooseTemplate}
        />
      </Row>
      <CopiedAddenda session={session} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
