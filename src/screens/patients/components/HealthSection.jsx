import { recallWeeksOf } from '@footround/domain/patients/likely';
import { LONGEST_RECALL_WEEKS } from '@footround/domain/records/patient';
import {
  FormField,
  SectionCard,
  Stepper,
} from '../../../components/common/index.js';
import { countOf } from '../../../utils/words.js';

function RecallStepper({ value, ...stepper }) {
  return (
    <Stepper
      value={recallWeeksOf({ recallWeeks: value })}
      min={1}
      max={LONGEST_RECALL_WEEKS}
      format={weeks => countOf(weeks, 'week')}
      {...stepper}
    />
  );
}

export default function HealthSection({ control }) {
  return (
    <SectionCard title="Health" icon="heart-pulse">
      <FormField
        control={control}
        name="medicalHistory"
        label="Medical history"
        optional
        multiline
      />
      <FormField
        control={control}
        name="medication"
        label="Medication"
        optional
        multiline
      />
      <FormField
        control={control}
        name="gpName"
        label="GP name"
        kind="name"
        autoComplete="off"
        optional
      />
      <FormField
        control={control}
        name="recallWeeks"
        as={RecallStepper}
        label="Time between visits"
      />
    </SectionCard>
  );
}
