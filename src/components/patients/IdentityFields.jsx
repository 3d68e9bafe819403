import { FormField } from '../common/index.js';
import BirthDateField from './BirthDateField.jsx';

/** A patient's names and date of birth, in a form. */
export default function IdentityFields({ control }) {
  return (
    <>
      <FormField
        control={control}
        name="firstName"
        label="First name"
        kind="name"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="lastName"
        label="Last name"
        kind="name"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="dob"
        as={BirthDateField}
        label="Date of birth"
      />
    </>
  );
}
