import { consentOf } from '@footround/domain/patients/consent';
import { fullName } from '@footround/domain/records/patient';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction.js';
import { useAfterDoubleTap } from '../../hooks/useAfterDoubleTap.js';
import { useToday } from '../../hooks/useNow.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { savePatient } from '../../store/patients/patients.js';
import { Button, Notice, Sheet } from '../common/index.js';
import ConsentFields from './ConsentFields.jsx';
import {
  CONSENT_WORDS,
  consentChanges,
  consentInput,
  describeConsent,
  freshConsent,
} from './consentForm.js';

const schema = z.object({ consent: consentInput });

/**
 * Records a `patient`'s consent of a `kind` ('treatment' or 'messaging'), or
 * withdraws one that stands. A first consent is dated `firstDay`, if that is
 * given. It closes with the saved patient.
 */
export default function ConsentSheet({
  patient,
  kind,
  firstDay,
  confirmLabel = 'Record consent',
  close,
}) {
  const standing = consentOf(patient, kind);
  const { title, icon, meaning, without } = CONSENT_WORDS[kind];
  const ready = useAfterDoubleTap();
  const today = useToday();
  const save = useAction(savePatient);
  const { control, handleSubmit, formState } = useZodForm(schema, {
    consent: freshConsent(!standing.given, (!standing.at && firstDay) || today),
  });

  const submit = handleSubmit(async ({ consent }) => {
    const { ok, value } = await save.run({
      id: patient.id,
      ...consentChanges(kind, consent, Date.now()),
    });
    if (ok) {
      close(value);
    }
  });

  return (
    <Sheet
      title={title}
      subtitle={fullName(patient)}
      dirty={Boolean(formState.dirtyFields.consent?.by)}
      footer={
        <Button
          label={standing.given ? 'Withdraw consent' : confirmLabel}
          variant={standing.given ? 'danger' : 'main'}
          ready={ready}
          busy={save.busy}
          onPress={submit}
        />
      }
    >
      <Notice
        tone={standing.given ? 'good' : 'warning'}
        icon={standing.given ? icon : undefined}
        title={describeConsent(standing)}
        body={
          standing.given
            ? `They agreed ${meaning}.`
            : `${without} Record it if they agree ${meaning}.`
        }
      />
      <ConsentFields control={control} name="consent" standing={standing} />
    </Sheet>
  );
}
