import * as field from '@footround/domain/fields';
import { useState } from 'react';
import { z } from 'zod';
import {
  Button,
  Column,
  FormField,
  Notice,
  Sheet,
  Text,
} from '../../../components/common/index.js';
import PrivacyNote from '../../../components/practice/PrivacyNote.jsx';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import SignInFailure from './SignInFailure.jsx';

const emailForm = z.object({ email: field.email });

const PrivacySheet = () => (
  <Sheet title="Privacy">
    <PrivacyNote />
  </Sheet>
);

export default function EmailStep({ email, notice, onSent }) {
  const { backend } = useRuntime();
  const sheets = useSheets();
  const [failure, setFailure] = useState(null);
  const { control, handleSubmit } = useZodForm(emailForm, { email });

  const request = useTask(
    async typed => {
      setFailure(null);
      await backend.requestCode(typed.email);
      onSent(typed.email);
    },
    { onError: setFailure },
  );
  const submit = handleSubmit(typed => request.run(typed));

  return (
    <>
      {notice && <Notice body={notice} />}
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        hint="New or returning, we’ll send you a code."
        kind="email"
        icon="email-outline"
        autoComplete="email"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SignInFailure error={failure} />
      <Button label="Sign in" busy={request.busy} onPress={submit} />
      <Column gap="none">
        <Text variant="small" color="secondary" center>
          Footround keeps health and financial data, encrypted in transit and
          deletable on request. Messages leave through third parties’ apps.
        </Text>
        <Button
          label="Read the privacy note"
          variant="quiet"
          compact
          onPress={() => sheets.open(PrivacySheet)}
        />
      </Column>
    </>
  );
}
