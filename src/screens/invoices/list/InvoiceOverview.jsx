import { useNavigation } from '@react-navigation/native';
import {
  Button,
  ChoiceChips,
  Column,
  Loaded,
} from '../../../components/common/index.js';
import { lookOf } from '../../../components/invoices/invoiceStatus.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { invoiceSummary } from '../../../store/invoices/balances.js';
import { countOf } from '../../../utils/words.js';
import AmountCard from '../components/AmountCard.jsx';

const USUAL_FILTERS = ['draft', 'issued', 'overdue', 'paid'];
const RARE_FILTERS = ['owedBack', 'void'];

const filtersFor = (counts, chosen) =>
  [
    ...USUAL_FILTERS,
    ...RARE_FILTERS.filter(filter => counts[filter] || filter === chosen),
  ].map(value => ({ value, label: lookOf(value).label, count: counts[value] }));

/** The amount outstanding, over the filters with their counts. */
export default function InvoiceOverview({ today, filter, onFilter }) {
  const navigation = useNavigation();
  const money = useMoney();
  return (
    <Loaded query={useQuery(invoiceSummary, today)} count={1} height={180}>
      {({ counts, outstandingMinor, overdueMinor, owedBackMinor }) => (
        <Column gap="sm">
          <AmountCard
            label="Outstanding"
            amountMinor={outstandingMinor}
            facts={[
              countOf(counts.issued, 'unpaid invoice'),
              overdueMinor && `${money.brief(overdueMinor)} overdue`,
              owedBackMinor && `${money.brief(owedBackMinor)} owed back`,
            ]}
            aside={
              <Button
                label="Takings"
                icon="chart-bar"
                variant="secondary"
                compact
                onPress={() => navigation.navigate('Takings')}
              />
            }
          />
          <ChoiceChips
            aria-label="Invoices to show"
            scroll
            options={filtersFor(counts, filter)}
            value={filter}
            onChange={onFilter}
          />
        </Column>
      )}
    </Loaded>
  );
}
