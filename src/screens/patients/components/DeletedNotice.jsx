import { Notice } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { savePatient } from '../../../store/patients/patients.js';

export default function DeletedNotice({ patient }) {
  const save = useAction(savePatient);
  return (
    <Notice
      tone="warning"
      icon="account-off-outline"
      title="This patient has been deleted"
      body="Their notes and invoices are kept only for as long as the law asks."
      action={{
        label: 'Restore patient',
        busy: save.busy,
        onPress: () => save.run({ id: patient.id, archived: false }),
      }}
    />
  );
}
