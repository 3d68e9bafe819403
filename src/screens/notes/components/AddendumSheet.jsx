import { isEnteredInError } from '@footround/domain/notes/locking';
import { addendum } from '@footround/domain/records/clinical';
import {
  Button,
  FormField,
  Sheet,
  SwitchRow,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { addAddendum } from '../../../store/notes/actions.js';

const addendumForm = addendum.omit({ at: true });

/** Adds to a locked `note`, starting from another phone's `lost` text if given. */
export default function AddendumSheet({ note, lost, close }) {
  const { control, handleSubmit, formState } = useZodForm(addendumForm, {
    text: lost?.text ?? '',
    enteredInError: false,
  });
  const adding = useAction(addAddendum);

  const save = handleSubmit(async fields => {
    const about = { noteId: note.id, conflictId: lost?.id };
    if ((await adding.run({ ...fields, ...about })).ok) {
      close();
    }
  });

  return (
    <Sheet
      title="New addendum"
      dirty={formState.isDirty}
      footer={
        <Button label="Save addendum" busy={adding.busy} onPress={save} />
      }
    >
      <FormField
        control={control}
        name="text"
        label="Addendum"
        hint="It is stamped with the time, and can’t be changed afterwards."
        multiline
        autoFocus={!lost}
      />
      {!isEnteredInError(note) && (
        <FormField
          control={control}
          name="enteredInError"
          as={SwitchRow}
          label="The note was entered in error"
          hint="For the wrong patient, say. It is kept, but never copied or shown in the foot history. This can’t be undone."
        />
      )}
    </Sheet>
  );
}
