import { FormField, NumberField } from '../common/index.js';

export default function IdentityFields({ control }) {
  return (
    <>
      <FormField
        control={control}
        name="practiceName"
        label="Practice name"
        kind="name"
      />
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        hint="It signs your notes and messages."
        kind="name"
        autoComplete="name"
      />
      <FormField
        control={control}
        name="regNumber"
        label="Registration number"
        kind="capitals"
        optional
      />
      <FormField
        control={control}
        name="defaultVisitMin"
        as={NumberField}
        label="Usual visit length"
        suffix="minutes"
      />
    </>
  );
}
