import { findingsOf } from '@footround/domain/notes/findings';
import { findingsInWords } from '@footround/domain/notes/words';
import { View } from 'react-native';
import { Text } from '../../../components/common/index.js';
import { useFoot } from '../useDraft.js';
import CheckGroup from './CheckGroup.jsx';
import TermChips from './TermChips.jsx';

/** Pulses or sensation: a result for each site that was tested. */
export default function TestField({ session, side, test }) {
  const [foot] = useFoot(session, side);
  const results = findingsOf(foot, test);
  const unsited = results.filter(result => !result.site);
  return (
    <CheckGroup check={test} unassessed={!results.length}>
      {unsited.length > 0 && <Text>{findingsInWords(test, unsited)}</Text>}
      {test.sites.map(site => (
        <View key={site}>
          <Text variant="label" color="secondary">
            {site}
          </Text>
          <TermChips {...{ session, side, site }} check={test} />
        </View>
      ))}
    </CheckGroup>
  );
}
