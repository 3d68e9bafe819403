import { missingSections, SECTIONS } from '@footround/domain/notes/sections';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  IconButton,
  Loaded,
  Notice,
} from '../../../components/common/index.js';
import VisitRecommendations from '../../../components/recommendations/VisitRecommendations.jsx';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { lockNote } from '../../../store/notes/actions.js';
import { phrasesBySection } from '../../../store/notes/wording.js';
import { useDraftSession } from '../useDraftSession.js';
import DraftGuard from './DraftGuard.jsx';
import DraftLostText from './DraftLostText.jsx';
import EditorFooter from './EditorFooter.jsx';
import FeetPanel from './FeetPanel.jsx';
import FootRiskField from './FootRiskField.jsx';
import LastNoteButton from './LastNoteButton.jsx';
import NoteFrame from './NoteFrame.jsx';
import OtherDayNotice from './OtherDayNotice.jsx';
import QuickStart from './QuickStart.jsx';
import SectionEditor from './SectionEditor.jsx';
import SignSheet from './SignSheet.jsx';
import TreatmentsCard from './TreatmentsCard.jsx';

const [SUBJECTIVE, OBJECTIVE, ASSESSMENT, PLAN, EVALUATION] = SECTIONS;

export default function NoteEditor({
  visit,
  patient,
  catalogue,
  lastNote,
  lastTested,
  isHistoryPartial,
}) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const sheets = useSheets();
  const opened = useDraftSession(visit);
  const session = opened.data;
  // Read while the draft opens, so that the editor is drawn once and whole.
  const phrases = useQuery(phrasesBySection);
  const editors = useRef({}).current;
  // The keyboard needs the footer's room, and a stray thumb must not find Sign & lock.
  const typing = useKeyboardShown();
  const [refused, setRefused] = useState(false);

  const signing = useTask(async () => {
    const { haptics } = runtime.device;
    const [missing] = missingSections(session.state().draft);
    if (missing) {
      setRefused(true);
      haptics.warning();
      return editors[missing.key].reveal();
    }
    if (await sheets.open(SignSheet, { session, patient, catalogue })) {
      if (!(await session.queue())) {
        throw new Error(session.state().failure);
      }
      await runtime.store.act(lockNote, visit.id);
      haptics.success();
      navigation.replace('WrapUp', { appointmentId: visit.id });
    }
  });

  const propsFor = section => ({
    ref: editor => {
      editors[section.key] = editor;
    },
    session,
    section,
    phrases,
    refused,
  });

  return (
    <NoteFrame
      {...{ visit, patient }}
      actions={
        typing ? (
          <IconButton
            icon="check"
            label="Finish typing"
            tone="info"
            onPress={Keyboard.dismiss}
          />
        ) : (
          lastNote && <LastNoteButton note={lastNote} catalogue={catalogue} />
        )
      }
      footer={
        session &&
        !typing && <EditorFooter session={session} onSign={signing.run} />
      }
    >
      <Loaded query={opened} height={160}>
        {() => (
          <>
            <DraftGuard session={session} />
            <OtherDayNotice visit={visit} />
            <DraftLostText noteId={visit.id} {...{ session, catalogue }} />
            {isHistoryPartial && (
              <Notice
                icon="cloud-download-outline"
                body="Earlier notes are still arriving. You can copy the last visit once they are here."
              />
            )}
            <QuickStart {...{ session, lastNote, catalogue }} />
            <SectionEditor {...propsFor(SUBJECTIVE)} />
            <SectionEditor
              {...propsFor(OBJECTIVE)}
              above={<FeetPanel {...{ session, patient, lastTested }} />}
            />
            <SectionEditor
              {...propsFor(ASSESSMENT)}
              copiable
              below={<FootRiskField patient={patient} />}
            />
            <TreatmentsCard {...{ session, catalogue }} />
            <SectionEditor {...propsFor(PLAN)} copiable />
            <VisitRecommendations
              patientId={patient.id}
              appointmentId={visit.id}
            />
            <SectionEditor {...propsFor(EVALUATION)} />
          </>
        )}
      </Loaded>
    </NoteFrame>
  );
}
