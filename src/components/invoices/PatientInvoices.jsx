import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { patientInvoices } from '../../store/invoices/lists.js';
import { Button, Column, EmptyState, Loaded } from '../common/index.js';
import InvoiceRow from './InvoiceRow.jsx';

const PAGE = 10;

function Invoices({ patientId }) {
  const navigation = useNavigation();
  const today = useToday();
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(
    patientInvoices,
    { patientId, limit },
    { keepPrevious: true },
  );
  const create = {
    label: 'New invoice',
    icon: 'plus',
    variant: 'secondary',
    onPress: () => navigation.navigate('InvoiceEditor', { patientId }),
  };

  return (
    <Loaded query={query}>
      {({ invoices, more }) =>
        invoices.length ? (
          <Column>
            <Button {...create} />
            {invoices.map(invoice => (
              <InvoiceRow
                key={invoice.id}
                invoice={invoice}
                today={today}
                byNumber
              />
            ))}
            {more && (
              <Button
                label="Show older invoices"
                variant="quiet"
                onPress={() => setLimit(limit + PAGE)}
              />
            )}
          </Column>
        ) : (
          <EmptyState
            icon="receipt-text-outline"
            title="No invoices yet"
            hint="One is made ready each time you lock a note."
            action={create}
          />
        )
      }
    </Loaded>
  );
}

/** The profile's Invoices tab. */
export default function PatientInvoices({ patientId }) {
  return <Invoices key={patientId} patientId={patientId} />;
}
