import { confirmCopied } from '@footround/domain/notes/copy';
import { recordedLines } from '@footround/domain/notes/words';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, Row, Text } from '../../../components/common/index.js';
import FeetInWords from '../../../components/notes/FeetInWords.jsx';
import { colors, radius, space } from '../../../styles/theme.js';
import { formatDate } from '../../../utils/dates.js';
import { useDraftField } from '../useDraft.js';

const FOOT_WIDTH = 130;

/** Last visit's findings, which stay out of the record until they are confirmed. */
export default function CopiedFindings({ session, findings }) {
  const copiedFrom = useDraftField(session, 'copiedFrom');
  const { fontScale } = useWindowDimensions();
  const source = copiedFrom ? formatDate(copiedFrom.visitAt) : 'last visit';
  return (
    <Column gap="sm" style={styles.panel}>
      <Text variant="label" color="warning">
        From {source}, not yet confirmed
      </Text>
      <Row wrap align="flex-start">
        <FeetInWords
          feet={findings}
          linesOf={recordedLines}
          footStyle={[styles.foot, { flexBasis: FOOT_WIDTH * fontScale }]}
        />
      </Row>
      <Row gap="sm" wrap>
        <Button
          label="Confirm for today"
          icon="check"
          variant="quiet"
          compact
          style={styles.confirm}
          onPress={() => session.change(confirmCopied)}
        />
        <Button
          label="Leave out"
          variant="quiet"
          compact
          onPress={() => session.change(() => ({ copiedFindings: null }))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  foot: { flexGrow: 1, flexShrink: 1 },
  confirm: {
    flexGrow: 1,
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
});
