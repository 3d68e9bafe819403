import {
  findingsOf,
  hasFinding,
  toggleFinding,
} from '@footround/domain/notes/findings';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/common/index.js';
import { space } from '../../../styles/theme.js';
import { useFoot } from '../useDraft.js';

/** A check's terms as chips: for one `site`, or else for the whole foot. */
export default function TermChips({ session, side, check, site }) {
  const [foot, change] = useFoot(session, side);
  // Wording from elsewhere gets a chip too, or it could never be taken off.
  const recorded = findingsOf(foot, check)
    .filter(found => !site || found.site === site)
    .map(found => found.term);
  const terms = [...(site ? [] : [check.clear]), ...check.terms, ...recorded];
  return (
    <View style={styles.chips}>
      {[...new Set(terms)].map(term => (
        <ChoiceChip
          key={term}
          label={term}
          aria-label={`${check.tested ? site : check.title}: ${term}`}
          selected={hasFinding(foot, check, { term, site })}
          onPress={() =>
            change(before => toggleFinding(before, check, { term, site }))
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
