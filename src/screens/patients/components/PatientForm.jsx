import { guessFields } from '@footround/domain/patients/input';
import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Button,
  FormField,
  Screen,
  SectionCard,
} from '../../../components/common/index.js';
import AddressFields from '../../../components/patients/AddressFields.jsx';
import AlertsFields from '../../../components/patients/AlertsFields.jsx';
import IdentityFields from '../../../components/patients/IdentityFields.jsx';
import { useSavePatient } from '../../../components/patients/useSavePatient.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { useToday } from '../../../hooks/useNow.js';
import { useToast } from '../../../hooks/useToast.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import {
  NEW_PATIENT,
  patientChanges,
  patientFormSchema,
  patientFormValues,
} from '../patientForm.js';
import CarerSection from './CarerSection.jsx';
import ConsentSection from './ConsentSection.jsx';
import HealthSection from './HealthSection.jsx';

/** Edits the `stored` patient, or adds one, starting from what was `searched` for. */
export default function PatientForm({ stored, searched = '' }) {
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const [opened] = useState(stored ?? NEW_PATIENT);
  const [initial] = useState(() =>
    patientFormValues(stored ?? { ...opened, ...guessFields(searched) }, today),
  );
  const schema = useMemo(() => patientFormSchema(today), [today]);
  const { control, handleSubmit, setFocus, setValue, formState } = useZodForm(
    schema,
    initial,
  );
  const allowLeave = useLeaveGuard(formState.isDirty);
  const save = useSavePatient(stored);

  const submit = handleSubmit(async values => {
    const { value } = await save.run(
      patientChanges(values, opened, Date.now()),
    );
    if (!value) {
      return;
    }
    if (value.saved) {
      toast.success(stored ? 'Changes saved' : 'Patient added');
    }
    allowLeave();
    if (stored) {
      navigation.goBack();
    } else {
      navigation.replace('Patient', { patientId: value.patient.id });
    }
  });

  return (
    <Screen
      title={stored ? 'Edit patient' : 'New patient'}
      subtitle={stored && fullName(stored)}
      footer={<Button label="Save patient" busy={save.busy} onPress={submit} />}
    >
      <SectionCard title="Patient" icon="account-outline">
        <IdentityFields control={control} setFocus={setFocus} />
        <FormField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          autoComplete="off"
          optional
        />
      </SectionCard>
      <SectionCard title="Home" icon="home-outline">
        <AddressFields control={control} />
        <FormField
          control={control}
          name="accessNotes"
          label="Access notes"
          hint="Parking, key safe, pets. These never appear in a message, PDF or notification."
          optional
          multiline
        />
      </SectionCard>
      <SectionCard title="Medical alerts" icon="alert-outline" tone="warning">
        <AlertsFields control={control} />
      </SectionCard>
      <ConsentSection control={control} setValue={setValue} opened={opened} />
      <HealthSection control={control} />
      <CarerSection control={control} opened={opened} />
    </Screen>
  );
}
