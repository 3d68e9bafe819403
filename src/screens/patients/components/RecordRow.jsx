import { ListGroup } from '../../../components/common/index.js';
import DownloadRow from '../../../components/data/DownloadRow.jsx';

export default function RecordRow({ patient }) {
  return (
    <ListGroup title="If they ask for a copy">
      <DownloadRow
        icon="file-document-outline"
        title="Whole record"
        subtitle="A PDF of their details, notes, invoices and messages"
        request={{ kind: 'patientRecord', patientId: patient.id }}
      />
    </ListGroup>
  );
}
