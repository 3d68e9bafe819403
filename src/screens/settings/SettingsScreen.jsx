import { ListGroup, ListRow, Screen } from '../../components/common/index.js';
import SignOutSheet from '../../components/practice/SignOutSheet.jsx';
import { useSheets } from '../../hooks/useSheets.js';
import AccountCard from './components/AccountCard.jsx';
import OtherDevicesSheet from './components/OtherDevicesSheet.jsx';
import { accountRows, settingsGroups } from './settingsRows.js';
import { useSyncSummary } from './useSyncSummary.js';

const SettingsRow = row => (
  <ListRow aria-label={row.title} accessibilityHint={row.subtitle} {...row} />
);

function SyncRow({ onPress }) {
  const { title, icon, tone } = useSyncSummary();
  return (
    <SettingsRow
      title="Sync status"
      subtitle={title}
      {...{ icon, tone, onPress }}
    />
  );
}

export default function SettingsScreen({ navigation }) {
  const sheets = useSheets();
  const toRow = ({ route, ...row }) => (
    <SettingsRow
      key={route}
      onPress={() => navigation.navigate(route)}
      {...row}
    />
  );

  return (
    <Screen title="Settings">
      <AccountCard />
      <ListGroup>
        <SyncRow onPress={() => navigation.navigate('SyncStatus')} />
      </ListGroup>
      {settingsGroups.map(({ title, rows }) => (
        <ListGroup key={title} title={title}>
          {rows.map(toRow)}
        </ListGroup>
      ))}
      <ListGroup title="Account">
        <SettingsRow
          icon="cellphone-remove"
          tone="neutral"
          title="Sign out other devices"
          subtitle="For a lost or replaced phone"
          onPress={() => sheets.open(OtherDevicesSheet)}
        />
        <SettingsRow
          icon="logout"
          tone="neutral"
          title="Sign out"
          subtitle="Syncs, then clears this phone"
          onPress={() => sheets.open(SignOutSheet)}
        />
        {accountRows.map(toRow)}
      </ListGroup>
    </Screen>
  );
}
