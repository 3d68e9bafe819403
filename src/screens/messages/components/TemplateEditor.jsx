import { wordingRule } from '@footround/domain/messages/placeholders';
import { TEMPLATES } from '@footround/domain/messages/templates';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, Screen } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { useToast } from '../../../hooks/useToast.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { saveWording } from '../../../store/messages/templates.js';
import TemplatePreview from './TemplatePreview.jsx';
import WordingField from './WordingField.jsx';

export default function TemplateEditor({ title, kind, saved }) {
  const navigation = useNavigation();
  const toast = useToast();
  const save = useAction(saveWording);
  const { control, handleSubmit, setValue, formState } = useZodForm(
    z.object({ body: wordingRule(kind) }),
    { body: saved },
  );
  const wording = useWatch({ control, name: 'body' });
  const allowLeave = useLeaveGuard(formState.isDirty);
  const standard = TEMPLATES[kind].body;

  const submit = handleSubmit(async ({ body }) => {
    const { ok } = await save.run({ kind, body });
    if (ok) {
      toast.success('Template saved');
      allowLeave();
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={title}
      footer={<Button label="Save" busy={save.busy} onPress={submit} />}
    >
      <FormField control={control} name="body" as={WordingField} kind={kind} />
      <TemplatePreview kind={kind} wording={wording} />
      {wording !== standard && (
        <Button
          label="Use the standard wording"
          icon="restore"
          variant="quiet"
          onPress={() =>
            setValue('body', standard, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </Screen>
  );
}
