import { useState } from 'react';
import { ListGroup, Text } from '../../../components/common/index.js';
import DownloadRow from '../../../components/data/DownloadRow.jsx';
import RangeFields from './RangeFields.jsx';

export default function ExportChoices() {
  const [range, setRange] = useState({});
  return (
    <>
      <ListGroup title="A full copy">
        <DownloadRow
          icon="database-outline"
          title="Everything"
          subtitle="Every record, notes included, as one JSON file"
          request={{ kind: 'export' }}
        />
      </ListGroup>
      <ListGroup title="Spreadsheets (CSV)">
        <RangeFields range={range} onChange={setRange} />
        <DownloadRow
          icon="account-multiple-outline"
          title="Patients"
          subtitle={
            range.from
              ? 'Booked, added or changed in these dates'
              : 'Contact details, alerts and consent'
          }
          request={{ kind: 'patients', ...range }}
        />
        <DownloadRow
          icon="receipt-text-outline"
          title="Invoices"
          subtitle="By date of issue"
          request={{ kind: 'invoices', ...range }}
        />
        <DownloadRow
          icon="cash-multiple"
          title="Payments"
          subtitle="With refunds, by date paid"
          request={{ kind: 'payments', ...range }}
        />
      </ListGroup>
      <Text variant="small" color="secondary">
        Your browser saves each file. It holds patients’ details and is not
        encrypted, so keep it somewhere safe.
      </Text>
    </>
  );
}
