import { workingHoursForm } from '@footround/domain/diary/forms';
import { TRAVEL_MINUTES } from '@footround/domain/records/practice';
import {
  Button,
  FormField,
  ListGroup,
  Screen,
  SectionCard,
  Stepper,
  Text,
} from '../../components/common/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePractice } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { savePractice } from '../../store/practice/practice.js';
import { formatDuration } from '../../utils/dates.js';
import WeekdayHours from './components/WeekdayHours.jsx';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

// A day that is switched on starts with the hours of the first working day.
function weekOf(workingHours) {
  const [usual = { from: '09:00', to: '17:00' }] = workingHours;
  return MONDAY_FIRST.map(weekday => {
    const hours = workingHours.find(each => each.weekday === weekday);
    return { ...usual, ...hours, weekday, works: Boolean(hours) };
  });
}

export default function WorkingHoursScreen({ navigation }) {
  const { workingHours, travelMin } = usePractice();
  const toast = useToast();
  const save = useAction(savePractice);
  const { control, handleSubmit, formState } = useZodForm(workingHoursForm, {
    travelMin,
    days: weekOf(workingHours),
  });
  const allowLeave = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async values => {
    const { ok } = await save.run({
      travelMin: values.travelMin,
      workingHours: values.days.filter(day => day.works),
    });
    if (ok) {
      toast.success('Working hours saved');
      allowLeave();
      navigation.goBack();
    }
  });

  return (
    <Screen
      title="Working hours"
      footer={<Button label="Save" busy={save.busy} onPress={submit} />}
    >
      <Text color="secondary">
        Free slots are offered within these. You can still book any time, with a
        warning.
      </Text>
      <SectionCard
        icon="car-outline"
        title="Travel time"
        hint="Left between visits, unless they are at the same address."
      >
        <FormField
          control={control}
          name="travelMin"
          as={Stepper}
          aria-label="travel time"
          {...TRAVEL_MINUTES}
          step={5}
          format={minutes => (minutes ? formatDuration(minutes) : 'None')}
        />
      </SectionCard>
      <ListGroup title="Your usual week">
        {MONDAY_FIRST.map((weekday, index) => (
          <WeekdayHours
            key={weekday}
            control={control}
            name={`days.${index}`}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
