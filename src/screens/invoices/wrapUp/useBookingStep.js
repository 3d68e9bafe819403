import { recallWeeksOf } from '@footround/domain/patients/likely';
import { useState } from 'react';
import { useBooking } from '../../../components/appointments/useBooking.js';
import { useAction } from '../../../hooks/useAction.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { nextVisitOffer } from '../../../store/diary/slots.js';
import {
  bookNextVisit,
  setRecallWeeks,
} from '../../../store/invoices/wrapUp.js';
import { formatDay, formatTime } from '../../../utils/dates.js';

/** The wrap-up's second step: whether it is `open`, its `buttons`, and its card's controls. */
export function useBookingStep({ appointmentId, patient, nextVisit }) {
  const { haptics } = useRuntime().device;
  const [skipped, setSkipped] = useState(false);
  // An active problem is never rebooked out of habit.
  const [weeks, setWeeks] = useState(
    patient.footRisk === 'active' ? null : recallWeeksOf(patient),
  );
  const offerQuery = useQuery(
    nextVisitOffer,
    { appointmentId, weeks },
    { skip: !weeks || Boolean(nextVisit) },
  );
  const offer = offerQuery.data;
  const booking = useAction(bookNextVisit);
  const recall = useAction(setRecallWeeks);
  const openBooking = useBooking();

  async function changeWeeks(recallWeeks) {
    if ((await recall.run({ id: patient.id, recallWeeks })).ok) {
      setWeeks(recallWeeks);
    }
  }

  async function book() {
    if ((await booking.run(offer)).ok) {
      haptics.success();
    }
  }

  return {
    open: !skipped && !nextVisit,
    buttons: {
      main: {
        label: offer
          ? `Book ${formatDay(offer.start)}, ${formatTime(offer.start)}`
          : 'Book next visit',
        disabled: !offer,
        busy: booking.busy,
        onPress: book,
      },
      others: [
        {
          label: 'Another time',
          onPress: () => openBooking({ ...offer, patientId: patient.id }),
        },
        { label: 'Skip booking', onPress: () => setSkipped(true) },
      ],
    },
    weeks,
    changeWeeks,
    offerQuery,
    reopen: () => setSkipped(false),
  };
}
