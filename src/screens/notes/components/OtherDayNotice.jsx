import { localDay } from '@footround/domain/days';
import { canMove } from '@footround/domain/diary/moves';
import { Notice } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { moveVisitToNow } from '../../../store/diary/actions.js';
import { formatLongDay } from '../../../utils/dates.js';

const MOVE_QUESTION = {
  title: 'Move this visit to now?',
  body: 'The note keeps what you have written, and takes today’s date.',
  confirmLabel: 'Move to now',
};

/** A note takes its `visit`'s date, which is wrong if the diary was not kept up. */
export default function OtherDayNotice({ visit }) {
  const today = useToday();
  const sheets = useSheets();
  const moving = useAction(moveVisitToNow);

  async function move() {
    if (await sheets.confirm(MOVE_QUESTION)) {
      await moving.run(visit.id);
    }
  }

  return (
    localDay(visit.start) !== today && (
      <Notice
        icon="history"
        body={`This note will be dated ${formatLongDay(visit.start)}, the day of the visit.`}
        action={
          canMove(visit, 'moveToNow') && {
            label: 'The visit is today',
            onPress: move,
          }
        }
      />
    )
  );
}
