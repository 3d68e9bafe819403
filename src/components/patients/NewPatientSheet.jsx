import { guessFields, patientInput } from '@footround/domain/patients/input';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useNow.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { Button, Sheet, Text } from '../common/index.js';
import AddressFields from './AddressFields.jsx';
import IdentityFields from './IdentityFields.jsx';
import { useSavePatient } from './useSavePatient.js';

const BLANK = {
  firstName: '',
  lastName: '',
  dob: '',
  address: '',
  postcode: '',
  phone: '',
};

/** The least that makes a patient, starting from what was `typed` in a search. */
export default function NewPatientSheet({ typed, close }) {
  const today = useToday();
  const schema = useMemo(() => patientInput(today), [today]);
  const save = useSavePatient();
  const { control, handleSubmit, setFocus, formState } = useZodForm(schema, {
    ...BLANK,
    ...guessFields(typed),
  });

  const submit = handleSubmit(async fields => {
    const { value } = await save.run(fields);
    if (value) {
      close(value.patient);
    }
  });

  return (
    <Sheet
      title="New patient"
      dirty={formState.isDirty}
      footer={<Button label="Save patient" busy={save.busy} onPress={submit} />}
    >
      <IdentityFields control={control} setFocus={setFocus} />
      <AddressFields control={control} />
      <Text variant="small" color="secondary">
        Alerts and consent can wait for the visit.
      </Text>
    </Sheet>
  );
}
