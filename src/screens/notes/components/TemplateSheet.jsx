import { SECTIONS } from '@footround/domain/notes/sections';
import { starterFor } from '@footround/domain/notes/templates';
import { noteTemplate } from '@footround/domain/records/clinical';
import { Button, FormField, Sheet } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import {
  removeNoteTemplate,
  saveNoteTemplate,
} from '../../../store/notes/wording.js';

const BLANK = Object.fromEntries(
  Object.keys(noteTemplate.shape).map(key => [key, '']),
);

/** Edits a note `template`, or makes a new one. */
export default function TemplateSheet({ template, close }) {
  const sheets = useSheets();
  const form = useZodForm(noteTemplate, template ?? BLANK);
  const { control } = form;
  const saving = useAction(saveNoteTemplate);
  const removing = useAction(removeNoteTemplate);
  const starter = starterFor(template?.id);

  const save = form.handleSubmit(async fields => {
    if ((await saving.run({ ...fields, id: template?.id })).ok) {
      close();
    }
  });

  async function remove() {
    const sure = await sheets.confirm({
      title: 'Delete this template?',
      body: 'Notes that were written with it are not changed.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (sure && (await removing.run(template.id)).ok) {
      close();
    }
  }

  return (
    <Sheet
      title={template ? 'Edit template' : 'New template'}
      subtitle="A line that ends in a colon is a prompt to answer"
      dirty={form.formState.isDirty}
      footer={
        <Button label="Save template" busy={saving.busy} onPress={save} />
      }
    >
      <FormField control={control} name="name" label="Name" />
      {SECTIONS.map(({ key, title }) => (
        <FormField
          key={key}
          control={control}
          name={key}
          label={title}
          multiline
        />
      ))}
      {starter && (
        <Button
          label="Restore the starter wording"
          variant="quiet"
          onPress={() => form.reset(starter, { keepDefaultValues: true })}
        />
      )}
      {template && !starter && (
        <Button label="Delete template" variant="danger" onPress={remove} />
      )}
    </Sheet>
  );
}
