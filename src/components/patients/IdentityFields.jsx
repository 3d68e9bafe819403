import { FormField } from '../common/index.js';
import BirthDateField from './BirthDateField.jsx';

/** A patient's names, date of birth and phone, in a form. */
export default function IdentityFields({ control, setFocus }) {
  const thenTo = name => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(name),
  });
  return (
    <>
      <FormField
        control={control}
        name="firstName"
        label="First name"
        {...thenTo('lastName')}
        kind="name"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="lastName"
        label="Last name"
        {...thenTo('dob')}
        kind="name"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="dob"
        as={BirthDateField}
        label="Date of birth"
      />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        optional
      />
    </>
  );
}
