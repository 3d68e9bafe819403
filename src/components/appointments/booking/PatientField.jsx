import { fullName } from '@footround/domain/records/patient';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { TileField } from '../../common/index.js';
import PatientPicker from '../../patients/PatientPicker.jsx';

/** Shows the chosen `patient`, and picks or creates another for a visit on `day`. */
export default function PatientField({ patient, day, onChange, ref, error }) {
  const sheets = useSheets();
  const choose = useTask(async () => {
    const picked = await sheets.open(PatientPicker, { day });
    if (picked) {
      onChange(picked.id);
    }
  });
  return (
    <TileField
      ref={ref}
      label="Patient"
      icon="account-outline"
      placeholder="Choose or add a patient"
      text={patient && fullName(patient)}
      error={error}
      onPress={choose.run}
    />
  );
}
