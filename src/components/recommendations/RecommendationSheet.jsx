import { fullName } from '@footround/domain/records/patient';
import { useAction } from '../../hooks/useAction.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useToast } from '../../hooks/useToast.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { readyMessage } from '../../store/messages/readyMessages.js';
import { treatments } from '../../store/practice/treatments.js';
import { saveRecommendation } from '../../store/recommendations/recommendations.js';
import { ButtonPair, Loaded, Sheet } from '../common/index.js';
import ComposeSheet from '../messages/ComposeSheet.jsx';
import ObstacleNotice from '../messages/ObstacleNotice.jsx';
import RecommendationFields from './RecommendationFields.jsx';
import { formSchema, formValues } from './recommendationForm.js';

/** Adds a recommendation, at a visit if one is named, or edits the one given. */
export default function RecommendationSheet({
  patientId,
  appointmentId,
  recommendation,
  close,
}) {
  const sheets = useSheets();
  const toast = useToast();
  const catalogue = useQuery(treatments, { withArchived: true });
  const { data: ready } = useQuery(readyMessage, { patientId });
  const form = useZodForm(formSchema, formValues(recommendation));
  const save = useAction(saveRecommendation);

  const saveThen = next =>
    form.handleSubmit(async values => {
      const { ok, value: saved } = await save.run({
        ...values,
        id: recommendation?.id,
        patientId,
        appointmentId,
      });
      if (ok) {
        close(saved);
        next(saved);
      }
    });

  const share = ({ id }) =>
    sheets.open(ComposeSheet, {
      about: { patientId, template: 'recommendation', recommendationId: id },
    });

  return (
    <Sheet
      title="Recommend treatment"
      subtitle={ready && fullName(ready.patient)}
      dirty={form.formState.isDirty}
      footer={
        <ButtonPair
          lesser={{
            label: 'Save',
            variant: ready?.blocked ? 'main' : 'secondary',
            disabled: save.busy,
            onPress: saveThen(() => toast.success('Saved')),
          }}
          main={{
            label: 'Save and share',
            variant: ready?.blocked ? 'secondary' : 'main',
            disabled: save.busy || Boolean(ready?.blocked),
            accessibilityHint: ready?.blocked?.reason,
            onPress: saveThen(share),
          }}
        />
      }
    >
      <Loaded query={catalogue}>
        {data => <RecommendationFields form={form} catalogue={data} />}
      </Loaded>
      <ObstacleNotice obstacle={ready?.blocked} patientId={patientId} />
    </Sheet>
  );
}
