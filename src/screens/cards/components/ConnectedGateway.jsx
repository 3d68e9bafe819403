import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  SectionCard,
  Text,
} from '../../../components/common/index.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';

const WORKING = {
  tone: 'good',
  title: 'Cards are on',
  body: 'Patients can pay by card from an invoice’s link. The invoice turns Paid by itself.',
};

const turnedAway = body => ({
  tone: 'danger',
  title: 'A patient couldn’t pay by card',
  body,
});

const PROBLEMS = {
  gateway_key_refused: turnedAway(
    'The gateway no longer accepts your API key. Make a new one in its dashboard, and enter it here.',
  ),
  gateway_refused: turnedAway(
    'The gateway refused to start the payment. Check your profile ID, and that payment links are set up in its dashboard.',
  ),
};

const DISCONNECT_QUESTION = {
  title: 'Stop taking cards?',
  body: 'Your links will no longer offer Pay by card, and you can’t refund a card from here until you connect again.',
  confirmLabel: 'Stop taking cards',
  cancelLabel: 'Keep cards on',
  danger: true,
};

export default function ConnectedGateway({
  connection,
  onChangeKeys,
  onDisconnected,
}) {
  const { account, webhookUrl } = connection;
  const { backend, device } = useRuntime();
  const sheets = useSheets();
  const toast = useToast();
  const share = useTask(() =>
    device.sharing.share({ message: webhookUrl, title: 'Webhook address' }),
  );
  const disconnect = useTask(async () => {
    onDisconnected(await backend.disconnectCardGateway());
    toast.success('Cards are off');
  });

  return (
    <>
      <Notice {...(PROBLEMS[account.problem] ?? WORKING)} />
      <ListGroup title="Gateway account">
        <ListRow
          icon="key-outline"
          title="Change keys"
          subtitle={[
            `API key ending ${account.keyEnding}`,
            account.profileId && `Profile ${account.profileId}`,
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={onChangeKeys}
        />
      </ListGroup>
      <SectionCard
        icon="webhook"
        title="Webhook"
        hint={
          account.webhooks
            ? 'Give the gateway this address, and it reports each payment at once.'
            : 'Without one, a payment can take a few minutes to show. To speed that up, give the gateway this address and add its webhook key under Change keys.'
        }
      >
        <Text variant="label" selectable>
          {webhookUrl}
        </Text>
        <Button
          label="Share address"
          icon="share-variant-outline"
          variant="secondary"
          compact
          onPress={share.run}
        />
      </SectionCard>
      <Button
        label="Disconnect"
        variant="danger"
        compact
        busy={disconnect.busy}
        onPress={async () =>
          (await sheets.confirm(DISCONNECT_QUESTION)) && disconnect.run()
        }
      />
    </>
  );
}
