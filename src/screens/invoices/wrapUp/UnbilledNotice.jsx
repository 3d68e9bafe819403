import { Notice } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { saveDraft } from '../../../store/invoices/invoiceActions.js';

/** Lists the note's treatment `lines` that the draft `invoice` omits. */
export default function UnbilledNotice({ invoice, lines }) {
  const saveAction = useAction(saveDraft);
  const addLines = () =>
    saveAction.run({ ...invoice, lines: [...invoice.lines, ...lines] });
  return (
    <Notice
      tone="warning"
      title="In the note, but not on this invoice"
      body={lines.map(line => line.description).join(', ')}
      action={{
        label: 'Add to invoice',
        busy: saveAction.busy,
        onPress: addLines,
      }}
    />
  );
}
