import { useNavigation } from '@react-navigation/native';
import { useBooking } from '../../../components/appointments/useBooking.js';
import { Notice } from '../../../components/common/index.js';

/** A visit has one note, so the right one needs the `visit` entered afresh. */
export default function InErrorNotice({ visit }) {
  const navigation = useNavigation();
  const openBooking = useBooking();

  // The patient is left to be chosen, since they may have been the error.
  async function enterAgain() {
    const { start, durationMin, reason } = visit;
    const { value } = await openBooking({ start, durationMin, reason });
    if (value) {
      navigation.replace('Appointment', { appointmentId: value.id });
    }
  }

  return (
    <Notice
      tone="danger"
      icon="cancel"
      title="Entered in error"
      body="This note is kept, but it is never copied and is left out of the foot history."
      action={{ label: 'Enter the visit again', onPress: enterAgain }}
    />
  );
}
