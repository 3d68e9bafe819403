import { PULSES, SENSATION } from '@footround/domain/notes/checklist';
import { hasContent } from '@footround/domain/notes/sections';
import { NOT_ASSESSED } from '@footround/domain/notes/words';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../components/common/index.js';
import FeetChart from '../../../components/notes/FeetChart.jsx';
import FeetInWords from '../../../components/notes/FeetInWords.jsx';
import { useSheets } from '../../../hooks/useSheets.js';
import { space } from '../../../styles/theme.js';
import { useDraftField } from '../useDraft.js';
import AllFeltRow from './AllFeltRow.jsx';
import CopiedFindings from './CopiedFindings.jsx';
import FootSheet from './FootSheet.jsx';

/** Objective's view of both feet, from which each is opened to be marked. */
export default function FeetPanel({ session, patient, lastTested }) {
  const sheets = useSheets();
  const feet = useDraftField(session, 'footFindings');
  const copied = useDraftField(session, 'copiedFindings');
  return (
    <Column gap="sm" style={styles.panel}>
      {/* A routine visit's two taps come first, in an order that slides no tick box under a finger. */}
      <AllFeltRow
        label="All four pulses felt"
        test={PULSES}
        {...{ session, lastTested }}
      />
      {copied && <CopiedFindings session={session} findings={copied} />}
      <AllFeltRow
        label="10 g felt at all ten sites"
        test={SENSATION}
        {...{ session, lastTested }}
      />
      <FeetChart
        {...{ feet, copied }}
        onOpen={(side, view) =>
          sheets.open(FootSheet, { session, patient, first: { side, view } })
        }
      />
      {hasContent(feet) ? (
        <FeetInWords feet={feet} />
      ) : (
        <Text variant="small" color="secondary">
          {NOT_ASSESSED} today. Tap a foot to record its nails, skin, callus,
          corns, pulses and sensation.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: space.xs } });
