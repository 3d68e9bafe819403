import { CHECKLIST, footTitle } from '@footround/domain/notes/checklist';
import { useState } from 'react';
import { ChoiceChips } from '../../../components/common/index.js';
import CheckGroup from './CheckGroup.jsx';
import DraftSheet from './DraftSheet.jsx';
import TermChips from './TermChips.jsx';

/** What can be marked at the first of these `sites`, or at one of its neighbours. */
export default function SiteSheet({ session, side, sites, close }) {
  const [site, setSite] = useState(sites[0]);
  return (
    <DraftSheet
      {...{ session, close }}
      title={site}
      subtitle={footTitle(side)}
      pinned={
        <ChoiceChips
          aria-label="Site"
          scroll
          options={sites.map(each => ({
            value: each,
            label: each,
            icon: 'map-marker-outline',
          }))}
          value={site}
          onChange={setSite}
        />
      }
    >
      {CHECKLIST.filter(check => check.sites.includes(site)).map(check => (
        <CheckGroup key={check.key} check={check}>
          <TermChips {...{ session, side, check, site }} />
        </CheckGroup>
      ))}
    </DraftSheet>
  );
}
