import { SECTIONS } from '@footround/domain/notes/sections';
import {
  Button,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  Screen,
} from '../../components/common/index.js';
import { useCramped } from '../../hooks/useCramped.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { phrasesBySection } from '../../store/notes/wording.js';
import PhrasesSheet from './components/PhrasesSheet.jsx';
import SectionLetter from './components/SectionLetter.jsx';
import TemplateList from './components/TemplateList.jsx';
import TemplateSheet from './components/TemplateSheet.jsx';

export default function NoteWordingScreen() {
  const cramped = useCramped();
  const sheets = useSheets();
  const phrases = useQuery(phrasesBySection);
  return (
    <Screen
      title="Phrases and templates"
      footer={
        <Button
          label="Add a template"
          icon="plus"
          onPress={() => sheets.open(TemplateSheet)}
        />
      }
    >
      <Notice body="No clinician has reviewed the starter wording. Check it, and make it your own." />
      <TemplateList
        title="Note templates"
        onChoose={template => sheets.open(TemplateSheet, { template })}
      />
      <Loaded query={phrases}>
        {bySection => (
          <ListGroup title="One-tap phrases">
            {SECTIONS.map(section => (
              <ListRow
                key={section.key}
                leading={
                  !cramped && <SectionLetter section={section} size={40} />
                }
                title={section.title}
                subtitle={bySection[section.key].join(' ') || 'No phrases'}
                subtitleLines={2}
                onPress={() =>
                  sheets.open(PhrasesSheet, {
                    section,
                    phrases: bySection[section.key],
                  })
                }
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
    </Screen>
  );
}
