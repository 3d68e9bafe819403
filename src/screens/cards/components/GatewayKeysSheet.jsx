import { gatewayAccount } from '@footround/domain/invoices/cards';
import {
  Button,
  FormField,
  Sheet,
  Text,
} from '../../../components/common/index.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import { useZodForm } from '../../../hooks/useZodForm.js';

const KEY_FIELD = { kind: 'exact', autoComplete: 'off', spellCheck: false };

export default function GatewayKeysSheet({ account, onConnected, close }) {
  const { backend } = useRuntime();
  const toast = useToast();
  const { control, handleSubmit, setError, formState } = useZodForm(
    gatewayAccount,
    {
      apiKey: '',
      webhookKey: '',
      profileId: account?.profileId ?? '',
    },
  );
  const connect = useTask(
    async keys => {
      onConnected(await backend.connectCardGateway(keys));
      toast.success('Gateway account connected');
      close();
    },
    {
      onError: ({ code, message }) =>
        code === 'gateway_key_refused'
          ? setError('apiKey', { message }, { shouldFocus: true })
          : toast.error(message),
    },
  );

  return (
    <Sheet
      title="Gateway keys"
      dirty={formState.isDirty}
      footer={
        <Button
          label="Check and connect"
          busy={connect.busy}
          onPress={handleSubmit(connect.run)}
        />
      }
    >
      <Text color="secondary">
        Copy these from the gateway’s dashboard. They are kept encrypted on the
        server, not on this phone.
      </Text>
      <FormField
        control={control}
        name="apiKey"
        label="API key"
        {...KEY_FIELD}
      />
      <FormField
        control={control}
        name="webhookKey"
        label="Webhook key"
        hint={`Called the payment response hash key there.${account?.webhooks ? ' Enter it again to keep using it.' : ''}`}
        optional
        {...KEY_FIELD}
      />
      <FormField
        control={control}
        name="profileId"
        label="Profile ID"
        hint="Only if your account has several profiles."
        optional
        {...KEY_FIELD}
      />
    </Sheet>
  );
}
