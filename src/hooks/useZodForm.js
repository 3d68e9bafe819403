import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** react-hook-form's `useForm`, checked by a zod schema. */
export const useZodForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });
