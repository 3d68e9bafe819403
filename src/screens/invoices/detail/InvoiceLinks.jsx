import { isUnpaid } from '@footround/domain/invoices/balance';
import {
  ListGroup,
  ListRow,
  Notice,
} from '../../../components/common/index.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSyncStatus } from '../../../hooks/useSession.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import QrSheet from './QrSheet.jsx';

function Waiting({ invoice }) {
  const online = useSyncStatus(sync => sync.online);
  const title = isUnpaid(invoice)
    ? 'Waiting for its payment link'
    : 'Waiting for its PDF';
  return (
    <Notice
      icon={online ? 'cloud-sync-outline' : 'cloud-off-outline'}
      title={title}
      body={`The invoice is saved on this phone. It can be sent ${online ? 'once it has synced' : 'when you are back online'}.`}
    />
  );
}

/** The QR code and the PDF, or why they are not here yet. */
export default function InvoiceLinks({ details }) {
  const { invoice, linkRefusal, paymentWaiting } = details;
  const { device, store } = useRuntime();
  const sheets = useSheets();
  const { id, paymentLinkUrl: url, pdfUrl, numberConfirmed } = invoice;
  const wantsLink = isUnpaid(invoice) && !url;
  const retry = useTask(() => store.sync.retryLink(id));
  const openPdf = useTask(() => device.sharing.openUrl(pdfUrl));
  const showCode = useTask(() => sheets.open(QrSheet, { invoiceId: id, url }));

  return (
    <>
      {wantsLink && linkRefusal ? (
        <Notice
          tone="danger"
          title="Couldn't create payment link"
          body={`${linkRefusal} The invoice is kept.`}
          action={{ label: 'Try again', busy: retry.busy, onPress: retry.run }}
        />
      ) : (
        (wantsLink || !numberConfirmed) && <Waiting invoice={invoice} />
      )}
      {numberConfirmed && (
        <ListGroup>
          {isUnpaid(invoice) && url && (
            <ListRow
              icon="qrcode"
              title="Show QR code"
              subtitle="The payment link, for them to scan"
              onPress={showCode.run}
            />
          )}
          {pdfUrl && (
            <ListRow
              icon="file-pdf-box"
              title={
                invoice.status === 'paid' ? 'Open receipt PDF' : 'Open PDF'
              }
              subtitle={
                paymentWaiting && 'It lacks the latest payment until that syncs'
              }
              onPress={openPdf.run}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
