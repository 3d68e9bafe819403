import { useController } from 'react-hook-form';
import TextField from './TextField.jsx';

/**
 * Binds a field to react-hook-form, which goes to the first error on submit:
 * `<FormField control={control} name="price" as={MoneyField} label="Price" />`.
 * `as` is any part that takes `value` and `onChange`; TextField if left out.
 */
export default function FormField({
  as: Part = TextField,
  control,
  name,
  onChange,
  ...props
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Part
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChange={value => {
        field.onChange(value);
        onChange?.(value);
      }}
      {...props}
    />
  );
}
