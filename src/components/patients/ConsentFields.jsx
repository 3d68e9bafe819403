import { localDay } from '@footround/domain/days';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useNow.js';
import { ChoiceChips, DateField, FormField } from '../common/index.js';

const GIVERS = [
  { value: false, label: 'The patient' },
  { value: true, label: 'Someone acting for them' },
];

/** Who gave or withdrew the consent at `name` in a form, and when: not before its `standing`. */
export default function ConsentFields({ control, name, standing }) {
  const today = useToday();
  const { given, byOther } = useWatch({ control, name });
  const verb = given ? 'Given' : 'Withdrawn';
  const since = standing.at ? localDay(standing.at) : undefined;
  return (
    <>
      <FormField
        control={control}
        name={`${name}.byOther`}
        as={ChoiceChips}
        label={`${verb} by`}
        options={GIVERS}
      />
      {byOther && (
        <FormField
          control={control}
          name={`${name}.by`}
          label="Their name and role"
          hint="Such as Ann Price, daughter, power of attorney"
          kind="name"
        />
      )}
      <FormField
        control={control}
        name={`${name}.day`}
        as={DateField}
        label={`${verb} on`}
        minimumDate={since <= today ? since : undefined}
        maximumDate={today}
      />
    </>
  );
}
