import { useState } from 'react';
import { Loaded, Screen } from '../../components/common/index.js';
import { useQuery } from '../../hooks/useQuery.js';
import { workingInvoice } from '../../store/invoices/details.js';
import Redirect from './components/Redirect.jsx';
import DraftEditor from './editor/DraftEditor.jsx';

/** With `returnOnIssue` it goes back after issuing, not on to the invoice. */
export default function InvoiceEditorScreen({ route }) {
  const { returnOnIssue, ...target } = route.params;
  // Read once: nothing that syncs in may take the form from under the user.
  const [opened, setOpened] = useState(null);
  const query = useQuery(workingInvoice, target, { skip: Boolean(opened) });
  if (!opened && query.data?.invoice.status === 'draft') {
    setOpened(query.data);
  }

  return opened ? (
    <DraftEditor {...opened} returnOnIssue={returnOnIssue} />
  ) : (
    <Screen title="Invoice">
      <Loaded query={query}>
        {({ invoice }) => <Redirect invoice={invoice} />}
      </Loaded>
    </Screen>
  );
}
