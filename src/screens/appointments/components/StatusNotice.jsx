import { clashMessage } from '@footround/domain/diary/clashes';
import { canMove } from '@footround/domain/diary/moves';
import { Notice } from '../../../components/common/index.js';
import { useVisitLinks } from './useVisitLinks.js';

/** Why a visit was cancelled, or the clash that two phones made. */
export default function StatusNotice({ visit }) {
  const { reschedule } = useVisitLinks(visit);
  if (visit.clash) {
    return (
      <Notice
        tone="danger"
        title={clashMessage(visit.clash)}
        body="They were booked on different phones. Move or cancel one of them."
        action={
          canMove(visit, 'edit') && { ...reschedule, label: 'Move this one' }
        }
      />
    );
  }
  return (
    visit.status === 'cancelled' && (
      <Notice
        tone="neutral"
        icon="calendar-remove-outline"
        title="Reason for cancelling"
        body={visit.cancelReason}
      />
    )
  );
}
