import { ListGroup, ListRow, Screen } from '../../components/common/index.js';
import AccountCard from './components/AccountCard.jsx';
import { accountRows, settingsGroups } from './settingsRows.js';

export default function SettingsScreen({ navigation }) {
  const toRow = ({ route, ...row }) => (
    <ListRow
      key={route}
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      onPress={() => navigation.navigate(route)}
      {...row}
    />
  );

  return (
    <Screen title="Settings">
      <AccountCard />
      {settingsGroups.map(({ title, rows }) => (
        <ListGroup key={title} title={title}>
          {rows.map(toRow)}
        </ListGroup>
      ))}
      <ListGroup title="Account">{accountRows.map(toRow)}</ListGroup>
    </Screen>
  );
}
