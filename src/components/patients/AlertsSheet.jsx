import { fullName } from '@footround/domain/records/patient';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { savePatient } from '../../store/patients/patients.js';
import { Button, Sheet } from '../common/index.js';
import AlertsFields from './AlertsFields.jsx';
import { alertsChanges, alertsShape, alertsValues } from './alertsForm.js';

const schema = z.object(alertsShape);

/** Changes a `patient`'s medical alerts and foot risk. */
export default function AlertsSheet({ patient, close }) {
  const save = useAction(savePatient);
  const { control, handleSubmit, formState } = useZodForm(
    schema,
    alertsValues(patient),
  );

  const submit = handleSubmit(async values => {
    const changes = alertsChanges(values, patient, Date.now());
    const { ok } = await save.run({ id: patient.id, ...changes });
    if (ok) {
      close();
    }
  });

  return (
    <Sheet
      title="Medical alerts"
      subtitle={fullName(patient)}
      dirty={formState.isDirty}
      footer={<Button label="Save alerts" busy={save.busy} onPress={submit} />}
    >
      <AlertsFields control={control} />
    </Sheet>
  );
}
