import { LIMITS } from '@footround/domain/limits';
import {
  FEET,
  footTitle,
  OBSERVATIONS,
  TESTS,
} from '@footround/domain/notes/checklist';
import { otherText } from '@footround/domain/notes/findings';
import { fullName } from '@footround/domain/records/patient';
import { useState } from 'react';
import { Tabs, TextField } from '../../../components/common/index.js';
import { useFoot } from '../useDraft.js';
import DraftSheet from './DraftSheet.jsx';
import FootMap from './FootMap.jsx';
import ObservationField from './ObservationField.jsx';
import TestField from './TestField.jsx';

const SIDES = FEET.map(({ side, title }) => ({
  value: side,
  label: title.split(' ')[0],
}));

function OtherField({ session, side }) {
  const [foot, change] = useFoot(session, side);
  return (
    <TextField
      label={`Anything else on the ${side} foot`}
      multiline
      maxLength={LIMITS.shortText}
      value={otherText(foot)}
      onChange={other => change(before => ({ ...before, other }))}
      onBlur={session.autosave}
    />
  );
}

/** One foot at a time: its diagram, then the same ground as a checklist. */
export default function FootSheet({ session, patient, first, close }) {
  const [side, setSide] = useState(first.side);
  return (
    <DraftSheet
      {...{ session, close }}
      title={footTitle(side)}
      subtitle={fullName(patient)}
      pinned={<Tabs options={SIDES} value={side} onChange={setSide} />}
    >
      <FootMap {...{ session, side }} firstView={first.view} />
      {OBSERVATIONS.map(check => (
        <ObservationField key={check.key} {...{ session, side, check }} />
      ))}
      {TESTS.map(test => (
        <TestField key={test.key} {...{ session, side, test }} />
      ))}
      <OtherField {...{ session, side }} />
    </DraftSheet>
  );
}
