import {
  hasAbnormalResult,
  isAllFelt,
  isAssessed,
  withAllFelt,
  withoutCheck,
} from '@footround/domain/notes/findings';
import { StyleSheet } from 'react-native';
import { Icon, ListRow } from '../../../components/common/index.js';
import { colors, radius, space } from '../../../styles/theme.js';
import { formatDate } from '../../../utils/dates.js';
import { useDraftField } from '../useDraft.js';

/** `lastTested` is null while earlier notes are still downloading. */
function describeLastTest(feet, test, lastTested) {
  if (isAssessed(feet, test)) {
    return isAllFelt(feet, test)
      ? 'Tested this visit'
      : 'Partly tested this visit';
  }
  if (!lastTested) {
    return 'Earlier tests are still arriving';
  }
  const last = lastTested[test.key];
  if (!last) {
    return 'No earlier test on record';
  }
  return `Last tested ${formatDate(last.at)}${last.abnormal ? ': not all normal' : ''}`;
}

/** One tap for a test that is normal throughout. It never overwrites one that was not. */
export default function AllFeltRow({ session, test, label, lastTested }) {
  const feet = useDraftField(session, 'footFindings');
  if (hasAbnormalResult(feet, test)) {
    return (
      <ListRow
        leading={<Icon name="alert-circle" size={26} color="danger" />}
        title={`${test.title} not all normal`}
        subtitle="Tap a foot to change a result"
        style={[styles.row, styles.abnormal]}
      />
    );
  }
  const felt = isAllFelt(feet, test);
  const toggle = felt ? withoutCheck : withAllFelt;
  const lastTestText = describeLastTest(feet, test, lastTested);
  return (
    <ListRow
      role="checkbox"
      aria-label={label}
      aria-checked={felt}
      accessibilityHint={lastTestText}
      leading={
        <Icon
          name={felt ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={felt ? 'good' : 'secondary'}
        />
      }
      title={label}
      subtitle={lastTestText}
      trailing={null}
      style={[styles.row, felt && styles.felt]}
      onPress={() =>
        session.change(draft => ({
          footFindings: toggle(draft.footFindings, test),
        }))
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  felt: { borderColor: colors.good, backgroundColor: colors.goodTint },
  abnormal: {
    borderColor: colors.dangerTint,
    backgroundColor: colors.dangerTint,
  },
});
