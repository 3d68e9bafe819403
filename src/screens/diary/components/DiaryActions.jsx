import { useNavigation } from '@react-navigation/native';
import {
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
  useDatePicker,
} from '../../../components/common/index.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import TimeOffSheet from './TimeOffSheet.jsx';

function AvailabilitySheet({ close }) {
  return (
    <Sheet title="Time off and hours">
      <ListGroup>
        <ListRow
          icon="beach"
          title="Add time off"
          subtitle="A holiday, a course or an hour for lunch"
          onPress={() => close('timeOff')}
        />
        <ListRow
          icon="clock-outline"
          title="Working hours"
          subtitle="Your usual week, and time to travel"
          onPress={() => close('hours')}
        />
      </ListGroup>
    </Sheet>
  );
}

/** The diary's header buttons. */
export default function DiaryActions({ day, onShow }) {
  const navigation = useNavigation();
  const sheets = useSheets();
  const { pickDay } = useDatePicker();

  const jump = useTask(async () => {
    const chosen = await pickDay({ title: 'Go to a date', value: day });
    if (chosen) {
      onShow(chosen);
    }
  });

  const availability = useTask(async () => {
    const choice = await sheets.open(AvailabilitySheet);
    if (choice === 'timeOff') {
      await sheets.open(TimeOffSheet, { day });
    } else if (choice === 'hours') {
      navigation.navigate('WorkingHours');
    }
  });

  return (
    <>
      <IconButton
        icon="calendar-search"
        label="Go to a date"
        onPress={jump.run}
      />
      <IconButton
        icon="clock-edit-outline"
        label="Time off and hours"
        onPress={availability.run}
      />
    </>
  );
}
