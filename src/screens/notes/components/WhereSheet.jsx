import { footTitle } from '@footround/domain/notes/checklist';
import {
  findingsOf,
  sitesOf,
  withSites,
} from '@footround/domain/notes/findings';
import { Button, ChoiceChips } from '../../../components/common/index.js';
import { useFoot } from '../useDraft.js';
import DraftSheet from './DraftSheet.jsx';

/** The sites of one finding, by name: the diagram's work without the diagram. */
export default function WhereSheet({ session, side, check, term, close }) {
  const [foot, change] = useFoot(session, side);
  const chosen = sitesOf(findingsOf(foot, check), check, term);
  const choose = sites =>
    change(before => withSites(before, check, term, sites));
  return (
    <DraftSheet
      {...{ session, close }}
      title={`${check.title}: ${term}`}
      subtitle={footTitle(side)}
    >
      {check.regions.map(({ title, sites }) => (
        <ChoiceChips
          key={title}
          label={title}
          multiple
          options={sites.map(site => ({ value: site, label: site }))}
          value={chosen}
          onChange={choose}
        />
      ))}
      {check.everySite && (
        <Button
          label={`Choose ${check.everySite}`}
          variant="secondary"
          compact
          onPress={() => choose(check.sites)}
        />
      )}
    </DraftSheet>
  );
}
