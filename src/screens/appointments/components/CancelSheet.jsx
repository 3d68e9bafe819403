import { cancellationForm } from '@footround/domain/diary/forms';
import { fullName } from '@footround/domain/records/patient';
import { useWatch } from 'react-hook-form';
import ReasonField from '../../../components/appointments/ReasonField.jsx';
import { formatStart } from '../../../components/appointments/visitWords.js';
import {
  Button,
  FormField,
  Sheet,
  SwitchRow,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useToast } from '../../../hooks/useToast.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { cancelVisit } from '../../../store/diary/actions.js';
import { countOf, dotted } from '../../../utils/words.js';

const REASONS = [
  'Patient unwell',
  'In hospital',
  'Patient away',
  'No longer needed',
  'I can’t attend',
  'Bad weather',
  'Booked by mistake',
];

export default function CancelSheet({ visit, close }) {
  const toast = useToast();
  const today = useToday();
  const cancel = useAction(cancelVisit);
  const { control, handleSubmit, formState } = useZodForm(cancellationForm, {
    reason: '',
    following: false,
  });
  const later = visit.following.length;
  const following = useWatch({ control, name: 'following' });

  const submit = handleSubmit(async values => {
    const { ok, value } = await cancel.run({ id: visit.id, ...values });
    if (ok) {
      toast.success(`Cancelled ${countOf(value.length, 'visit')}`);
      close();
    }
  });

  return (
    <Sheet
      title="Cancel this visit?"
      subtitle={dotted(
        fullName(visit.patient),
        formatStart(visit.start, today),
      )}
      dirty={formState.isDirty}
      footer={
        <Button
          variant="danger"
          label={following ? `Cancel ${later + 1} visits` : 'Cancel visit'}
          busy={cancel.busy}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="reason"
        as={ReasonField}
        common={REASONS}
      />
      {later > 0 && (
        <FormField
          control={control}
          name="following"
          as={SwitchRow}
          label="Cancel the following visits too"
          hint={`${countOf(later, 'later visit')} in this series`}
        />
      )}
    </Sheet>
  );
}
