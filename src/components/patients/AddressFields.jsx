import { FormField } from '../common/index.js';

/** Where a patient lives, in a form. */
export default function AddressFields({ control }) {
  return (
    <>
      <FormField
        control={control}
        name="address"
        label="Address"
        kind="name"
        autoComplete="off"
        multiline
      />
      <FormField
        control={control}
        name="postcode"
        label="Postcode"
        kind="capitals"
        autoComplete="off"
      />
    </>
  );
}
