import { useNavigation } from '@react-navigation/native';
import { Row, StatTile } from '../../../components/common/index.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { invoiceSummary } from '../../../store/invoices/balances.js';

const UNKNOWN = '–';

const known = ({ data, error }) => (error ? undefined : data);

export default function Counts({ today, toDo, onShowToDo }) {
  const navigation = useNavigation();
  const counts = known(useQuery(invoiceSummary, today))?.counts;
  const { lines, more } = known(toDo) ?? {};
  const show = filter => () => navigation.navigate('Invoices', { filter });
  return (
    <Row gap="sm" align="stretch" wrap>
      <StatTile
        icon="format-list-checks"
        label="To do"
        value={lines ? `${lines.length}${more ? '+' : ''}` : UNKNOWN}
        onPress={onShowToDo}
      />
      <StatTile
        icon="receipt-text-outline"
        label="Unpaid"
        tone={counts?.issued ? 'warning' : 'neutral'}
        value={counts?.issued ?? UNKNOWN}
        onPress={show('issued')}
      />
      <StatTile
        icon="cash-clock"
        label="Overdue"
        tone={counts?.overdue ? 'danger' : 'neutral'}
        value={counts?.overdue ?? UNKNOWN}
        onPress={show('overdue')}
      />
    </Row>
  );
}
