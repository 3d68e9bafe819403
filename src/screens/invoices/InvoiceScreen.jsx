import { EmptyState, Loaded, Screen } from '../../components/common/index.js';
import { useQuery } from '../../hooks/useQuery.js';
import { invoiceDetails } from '../../store/invoices/details.js';
import Redirect from './components/Redirect.jsx';
import IssuedInvoice from './detail/IssuedInvoice.jsx';

export default function InvoiceScreen({ route }) {
  const query = useQuery(invoiceDetails, route.params.invoiceId);
  if (!query.error && query.data && query.data.invoice.status !== 'draft') {
    return <IssuedInvoice details={query.data} />;
  }
  return (
    <Screen title="Invoice">
      <Loaded query={query}>
        {details =>
          details ? (
            <Redirect invoice={details.invoice} />
          ) : (
            <EmptyState
              icon="receipt-text-outline"
              title="This invoice isn’t on this phone"
              hint="It may be a draft that was discarded, or it may not have synced yet."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
