import { LIMITS } from '@footround/domain/limits';
import { useState } from 'react';
import { Button, Column, Text } from '../../../components/common/index.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import CodeBoxes from './CodeBoxes.jsx';
import SignInFailure from './SignInFailure.jsx';

const DIGITS = LIMITS.signInCode;

export default function CodeStep({ email, onBack }) {
  const runtime = useRuntime();
  const toast = useToast();
  const [code, setCode] = useState('');
  const [tooShort, setTooShort] = useState(false);
  const [failure, setFailure] = useState(null);
  useBackButton(onBack);

  const signIn = useTask(
    digits => {
      setFailure(null);
      return runtime.signIn(email, digits);
    },
    { onError: setFailure },
  );

  const resend = useTask(
    async () => {
      setFailure(null);
      await runtime.backend.requestCode(email);
      type('');
      toast.success('A new code is on its way');
    },
    { onError: setFailure },
  );

  function type(digits) {
    setCode(digits);
    setTooShort(false);
    // A ninth digit changes nothing, and must not spend one of the five tries.
    if (digits.length === DIGITS && digits !== code) {
      signIn.run(digits);
    }
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          Check your e-mail
        </Text>
        <Text color="secondary">
          We sent a code to <Text variant="label">{email}</Text>. It works for
          ten minutes.
        </Text>
      </Column>
      <CodeBoxes
        label="Sign-in code"
        length={DIGITS}
        value={code}
        error={tooShort && `Enter all ${DIGITS} digits of the code`}
        onChange={type}
      />
      <SignInFailure error={failure} />
      <Column gap="none">
        <Button
          label="Continue"
          busy={signIn.busy}
          onPress={() =>
            code.length === DIGITS ? signIn.run(code) : setTooShort(true)
          }
        />
        <Button
          label="Send a new code"
          variant="quiet"
          compact
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button
          label="Use another address"
          variant="quiet"
          compact
          onPress={onBack}
        />
      </Column>
    </>
  );
}
