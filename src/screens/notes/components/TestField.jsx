import {
  findingsOf,
  untestedSites,
  withRestFelt,
} from '@footround/domain/notes/findings';
import { findingsInWords } from '@footround/domain/notes/words';
import { View } from 'react-native';
import { Button, Text } from '../../../components/common/index.js';
import { useFoot } from '../useDraft.js';
import CheckGroup from './CheckGroup.jsx';
import TermChips from './TermChips.jsx';

/** Pulses or sensation: a result for each site that was tested. */
export default function TestField({ session, side, test }) {
  const [foot, change] = useFoot(session, side);
  const results = findingsOf(foot, test);
  const unsited = results.filter(result => !result.site);
  const rest = results.length
    ? 'Felt at the other sites'
    : 'Felt at every site';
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
      {untestedSites(results, test).length > 0 && (
        <Button
          label={rest}
          aria-label={`${test.title}: ${rest}`}
          icon="check-all"
          variant="secondary"
          compact
          onPress={() => change(before => withRestFelt(before, test))}
        />
      )}
    </CheckGroup>
  );
}
