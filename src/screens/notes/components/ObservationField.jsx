import { findingsOf, sitesOf } from '@footround/domain/notes/findings';
import { sitesInWords } from '@footround/domain/notes/words';
import { ListGroup, ListRow, Text } from '../../../components/common/index.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useFoot } from '../useDraft.js';
import CheckGroup from './CheckGroup.jsx';
import TermChips from './TermChips.jsx';
import WhereSheet from './WhereSheet.jsx';

/** Nails, skin, callus or corns: what was found, then where. */
export default function ObservationField({ session, side, check }) {
  const sheets = useSheets();
  const [foot] = useFoot(session, side);
  const findings = findingsOf(foot, check);
  const found = check.terms.filter(term =>
    findings.some(finding => finding.term === term),
  );
  return (
    <CheckGroup check={check} unassessed={!findings.length}>
      <TermChips {...{ session, side, check }} />
      <ListGroup>
        {found.map(term => (
          <ListRow
            key={term}
            title={term}
            subtitle={
              sitesInWords(check, sitesOf(findings, check, term)) ||
              'No site given'
            }
            trailing={
              <Text variant="label" color="primary">
                Where?
              </Text>
            }
            onPress={() =>
              sheets.open(WhereSheet, { session, side, check, term })
            }
          />
        ))}
      </ListGroup>
    </CheckGroup>
  );
}
