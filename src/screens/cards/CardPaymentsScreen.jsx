import {
  Button,
  EmptyState,
  Loaded,
  Screen,
} from '../../components/common/index.js';
import { useSheets } from '../../hooks/useSheets.js';
import ConnectedGateway from './components/ConnectedGateway.jsx';
import GatewayKeysSheet from './components/GatewayKeysSheet.jsx';
import { useCardGateway } from './useCardGateway.js';

const NO_GATEWAY = {
  icon: 'credit-card-off-outline',
  tone: 'neutral',
  title: 'Cards aren’t available',
  hint: 'Your Footround server has no card gateway. Ask whoever runs it to add one. Payment links still work, and show your bank details.',
};

const NOT_CONNECTED = {
  icon: 'credit-card-plus-outline',
  title: 'Get paid by card',
  hint: 'Connect your card gateway account, and each invoice’s link gets a Pay by card button. Whoever runs your Footround server can give you an account.',
};

export default function CardPaymentsScreen() {
  const sheets = useSheets();
  const gateway = useCardGateway();
  const { available, account } = gateway.data ?? {};

  const enterKeys = () =>
    sheets.open(GatewayKeysSheet, { account, onConnected: gateway.show });

  const needsKeys = available && (!account || account.problem);
  return (
    <Screen
      title="Card payments"
      footer={
        needsKeys ? (
          <Button
            label={account ? 'Enter keys again' : 'Connect account'}
            onPress={enterKeys}
          />
        ) : null
      }
    >
      <Loaded query={gateway}>
        {connection =>
          account ? (
            <ConnectedGateway
              connection={connection}
              onChangeKeys={enterKeys}
              onDisconnected={gateway.show}
            />
          ) : (
            <EmptyState {...(available ? NOT_CONNECTED : NO_GATEWAY)} />
          )
        }
      </Loaded>
    </Screen>
  );
}
