import { LONGEST_RECALL_WEEKS } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  ChoiceChips,
  Loaded,
  Stepper,
  Text,
} from '../../../components/common/index.js';
import { formatLongDay, formatTime } from '../../../utils/dates.js';
import { countOf } from '../../../utils/words.js';
import StepCard from './StepCard.jsx';

const SOON = [1, 2, 3, 4, 6].map(value => ({
  value,
  label: countOf(value, 'week'),
}));
const BOOKED = { label: 'Booked', tone: 'good', icon: 'check-circle-outline' };

function When({ start, moved }) {
  return (
    <View>
      <Text variant="strong">
        {formatLongDay(start)} at {formatTime(start)}
      </Text>
      {moved && (
        <Text variant="small" color="warning">
          Their usual time is taken. This is the nearest free.
        </Text>
      )}
    </View>
  );
}

function Offer({ step: { weeks, changeWeeks, offerQuery } }) {
  if (!weeks) {
    return (
      <ChoiceChips
        label="They have an active problem. How soon should you see them?"
        options={SOON}
        onChange={changeWeeks}
      />
    );
  }
  return (
    <>
      <Stepper
        aria-label="weeks until the next visit"
        value={weeks}
        min={1}
        max={LONGEST_RECALL_WEEKS}
        format={count => `In ${countOf(count, 'week')}`}
        onChange={changeWeeks}
      />
      <Loaded query={offerQuery} count={1} height={22}>
        {offer =>
          offer ? (
            <When {...offer} />
          ) : (
            <Text color="secondary">
              Nothing is free around then. Choose another time.
            </Text>
          )
        }
      </Loaded>
    </>
  );
}

export default function BookingCard({ nextVisit, step }) {
  const navigation = useNavigation();
  const skipped = !nextVisit && !step.open;
  return (
    <StepCard
      title="Next visit"
      icon="calendar-outline"
      status={nextVisit ? BOOKED : skipped && { label: 'Skipped' }}
      links={[
        nextVisit && {
          label: 'Open visit',
          onPress: () =>
            navigation.navigate('Appointment', { appointmentId: nextVisit.id }),
        },
        skipped && { label: 'Book now', onPress: step.reopen },
      ]}
    >
      {nextVisit && <When start={nextVisit.start} />}
      {step.open && <Offer step={step} />}
    </StepCard>
  );
}
