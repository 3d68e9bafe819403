import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import {
  FloatingButton,
  Loaded,
  Screen,
  SearchField,
} from '../../components/common/index.js';
import InvoiceRow from '../../components/invoices/InvoiceRow.jsx';
import PatientPicker from '../../components/patients/PatientPicker.jsx';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { listedInvoices } from '../../store/invoices/lists.js';
import { layout } from '../../styles/theme.js';
import InvoiceOverview from './list/InvoiceOverview.jsx';
import NoInvoices from './list/NoInvoices.jsx';

const PAGE = 25;

export default function InvoicesScreen({ navigation, route }) {
  const filter = route.params?.filter ?? 'issued';
  const sheets = useSheets();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const [paging, setPaging] = useState({});
  const limit =
    paging.filter === filter && paging.text === text ? paging.limit : PAGE;
  const query = useQuery(
    listedInvoices,
    { filter, text, today, limit },
    { keepPrevious: true },
  );
  const page = query.error ? null : query.data;

  // An old search must not hide the filter that another screen asks for.
  useEffect(() => setTyped(''), [route.params]);

  const create = useTask(async () => {
    const patient = await sheets.open(PatientPicker, {
      title: 'Who is the invoice for?',
      suggest: false,
    });
    if (patient) {
      navigation.navigate('InvoiceEditor', { patientId: patient.id });
    }
  });

  function showMore() {
    if (page?.more) {
      setPaging({ filter, text, limit: page.invoices.length + PAGE });
    }
  }

  return (
    <Screen
      title="Invoices"
      scroll={false}
      pinned={
        <SearchField label="Number or name" value={typed} onChange={setTyped} />
      }
      floating={<FloatingButton label="New invoice" onPress={create.run} />}
    >
      <FlatList
        data={page?.invoices}
        keyExtractor={invoice => invoice.id}
        renderItem={({ item }) => <InvoiceRow invoice={item} today={today} />}
        onEndReached={showMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          text || query.error ? null : (
            <InvoiceOverview
              today={today}
              filter={filter}
              onFilter={chosen => navigation.setParams({ filter: chosen })}
            />
          )
        }
        ListEmptyComponent={
          <Loaded query={query}>{found => <NoInvoices {...found} />}</Loaded>
        }
      />
    </Screen>
  );
}
