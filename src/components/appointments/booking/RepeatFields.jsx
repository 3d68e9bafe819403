import { REPEAT_LIMITS } from '@footround/domain/diary/repeats';
import { recallWeeksOf } from '@footround/domain/patients/likely';
import { useWatch } from 'react-hook-form';
import { countOf } from '../../../utils/words.js';
import { FormField, Stepper, SwitchRow } from '../../common/index.js';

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
        <>
          <FormField
            control={control}
            name="weeks"
            as={Stepper}
            aria-label="weeks between visits"
            {...REPEAT_LIMITS.weeks}
            format={weeks =>
              weeks === 1 ? 'Every week' : `Every ${weeks} weeks`
            }
          />
          <FormField
            control={control}
            name="count"
            as={Stepper}
            aria-label="number of visits"
            {...REPEAT_LIMITS.count}
            format={count => `${countOf(count, 'visit')} in all`}
          />
        </>
      )}
    </>
  );
}
