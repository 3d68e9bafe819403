import { addDays } from '@footround/domain/days';
import { canBePutOff } from '@footround/domain/workflow/tasks';
import {
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { useToday } from '../../../hooks/useNow.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { putOff } from '../../../store/workflow/toDo.js';
import { formatLongDay } from '../../../utils/dates.js';
import { TASKS } from '../taskWords.js';

const DELAYS = [
  { days: 1, title: 'Until tomorrow', icon: 'weather-sunset-up' },
  { days: 7, title: 'For a week', icon: 'calendar-week-outline' },
  { days: 28, title: 'For four weeks', icon: 'calendar-month-outline' },
];

function PutOffSheet({ task, item, what, close }) {
  const today = useToday();
  const ready = useAfterDoubleTap();
  const save = useAction(putOff);

  async function choose(days) {
    if ((await save.run({ task, item, days })).ok) {
      close();
    }
  }

  return (
    <Sheet title={TASKS[task].title} subtitle={what}>
      {canBePutOff(task) && (
        <ListGroup title="Put it off">
          {DELAYS.map(({ days, ...row }) => (
            <ListRow
              key={days}
              {...row}
              subtitle={`Back on ${formatLongDay(addDays(today, days))}`}
              trailing={null}
              ready={ready}
              onPress={() => choose(days)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="check"
          tone="neutral"
          title="Dismiss"
          subtitle="Dealt with another way, or not needed"
          trailing={null}
          ready={ready}
          onPress={choose}
        />
      </ListGroup>
    </Sheet>
  );
}

/** Puts off or dismisses one `item` of a `task`, or all of them. `what` describes it. */
export default function PutOffButton(props) {
  const sheets = useSheets();
  return (
    <IconButton
      icon="dots-vertical"
      color="secondary"
      label={`Put off or dismiss: ${props.what}`}
      onPress={() => sheets.open(PutOffSheet, props)}
    />
  );
}
