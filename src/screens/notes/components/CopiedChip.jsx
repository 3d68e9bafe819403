import { Chip } from '../../../components/common/index.js';
import { formatDate } from '../../../utils/dates.js';
import { useDraftField } from '../useDraft.js';

/** Marks a part that Copy last visit brought forward, with that visit's date. */
export default function CopiedChip({ session }) {
  const copiedFrom = useDraftField(session, 'copiedFrom');
  return (
    copiedFrom && <Chip label={`From ${formatDate(copiedFrom.visitAt)}`} />
  );
}
