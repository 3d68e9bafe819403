import { canMove } from '@footround/domain/diary/moves';
import { ListGroup, ListRow } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';
import { markNoShow } from '../../../store/diary/actions.js';
import CancelSheet from './CancelSheet.jsx';
import { useBackToBooked } from './useBackToBooked.js';
import { useVisitLinks } from './useVisitLinks.js';

const Action = ({ label, subtitle, ...row }) => (
  <ListRow
    title={label}
    aria-label={label}
    subtitle={subtitle}
    accessibilityHint={subtitle}
    {...row}
  />
);

/** Everything that can be done to a visit, but for the footer's main action. */
export default function VisitActions({ visit }) {
  const sheets = useSheets();
  const toast = useToast();
  const links = useVisitLinks(visit);
  const noShow = useAction(markNoShow);
  const undo = useBackToBooked(visit);
  const cancel = useTask(() => sheets.open(CancelSheet, { visit }));
  const completed = visit.status === 'completed';
  const started = visit.status === 'in_progress';

  async function recordNoShow() {
    if ((await noShow.run(visit.id)).ok) {
      toast.info('Marked as a no-show');
    }
  }

  return (
    <ListGroup title="This visit">
      {canMove(visit, 'edit') && <Action {...links.reschedule} />}
      {visit.noteId && !started && <Action {...links.note} />}
      {!completed && <Action {...links.invoice} />}
      {completed && !visit.patient.archived && <Action {...links.rebook} />}
      {canMove(visit, 'noShow') && (
        <Action
          label="Mark no-show"
          icon="account-off-outline"
          tone="warning"
          onPress={recordNoShow}
        />
      )}
      {canMove(visit, 'cancel') && (
        <Action
          label="Cancel visit"
          icon="calendar-remove-outline"
          tone="danger"
          onPress={cancel.run}
        />
      )}
      {canMove(visit, 'backToBooked') && (
        <Action
          label="Put back to booked"
          subtitle={`If you ${started ? 'started' : 'marked'} it by mistake`}
          icon="undo"
          tone="neutral"
          onPress={undo.run}
        />
      )}
    </ListGroup>
  );
}
