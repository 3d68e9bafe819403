import { REPEAT_LIMITS } from '@footround/domain/diary/repeats';
import { recallWeeksOf } from '@footround/domain/patients/likely';
import { frequencyWords } from '@footround/domain/recommendations/wording';
import { capitalised } from '@footround/domain/words';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { countOf } from '../../../utils/words.js';
import {
  Column,
  FormField,
  Stepper,
  SwitchRow,
  useReveal,
} from '../../common/index.js';

// Only once: it is laid out again whenever a field above it grows.
function ScrolledIntoSight({ children }) {
  const frame = useRef(null);
  const shown = useRef(false);
  const { reveal } = useReveal();

  function showOnce() {
    if (!shown.current) {
      shown.current = true;
      reveal(frame.current);
    }
  }

  return (
    <Column ref={frame} onLayout={showOnce}>
      {children}
    </Column>
  );
}

/** Turning Repeat on starts from the `patient`'s own recall interval. */
export default function RepeatFields({ form, patient }) {
  const { control, setValue } = form;
  const repeats = useWatch({ control, name: 'repeats' });
  return (
    <>
      <FormField
        control={control}
        name="repeats"
        as={SwitchRow}
        label="Repeat"
        hint="On the same weekday and time"
        onChange={() => patient && setValue('weeks', recallWeeksOf(patient))}
      />
      {repeats && (
        <ScrolledIntoSight>
          <FormField
            control={control}
            name="weeks"
            as={Stepper}
            aria-label="weeks between visits"
            {...REPEAT_LIMITS.weeks}
            format={weeks => capitalised(frequencyWords(weeks))}
          />
          <FormField
            control={control}
            name="count"
            as={Stepper}
            aria-label="number of visits"
            {...REPEAT_LIMITS.count}
            format={count => `${countOf(count, 'visit')} in all`}
          />
        </ScrolledIntoSight>
      )}
    </>
  );
}
