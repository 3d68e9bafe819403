import { FOOT_RISKS } from '@footround/domain/patients/alerts';
import { ChoiceChips } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { savePatient } from '../../../store/patients/patients.js';

const OPTIONS = FOOT_RISKS.map(({ value, label }) => ({ value, label }));

/** The risk is the patient's, not the note's, so it is saved at once. */
export default function FootRiskField({ patient: { id, footRisk } }) {
  const saving = useAction(savePatient);
  return (
    <ChoiceChips
      label="Foot risk"
      options={OPTIONS}
      value={footRisk}
      onChange={risk =>
        saving.run({ id, footRisk: risk === footRisk ? null : risk })
      }
    />
  );
}
