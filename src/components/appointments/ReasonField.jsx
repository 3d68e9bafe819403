import { ChoiceChips, Column, TextField } from '../common/index.js';

/** A text field that one tap on any of the `common` reasons fills. */
export default function ReasonField({ common, scroll, ...field }) {
  return (
    <Column gap="xs">
      <TextField label="Reason" {...field} />
      <ChoiceChips
        aria-label="Common reasons"
        scroll={scroll}
        options={common.map(reason => ({ value: reason, label: reason }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  );
}
