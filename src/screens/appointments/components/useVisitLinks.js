import { localDay } from '@footround/domain/days';
import { reasonAfter } from '@footround/domain/diary/reasons';
import { addWeeks } from '@footround/domain/diary/times';
import { recallWeeksOf } from '@footround/domain/patients/likely';
import { useNavigation } from '@react-navigation/native';
import { useBooking } from '../../../components/appointments/useBooking.js';

/** The ways on from a visit, each as `{ label, icon, onPress }`. */
export function useVisitLinks(visit) {
  const navigation = useNavigation();
  const openBooking = useBooking();
  const {
    id: appointmentId,
    invoiceId,
    patientId,
    durationMin,
    reason,
  } = visit;
  const completed = visit.status === 'completed';
  const dueBack = localDay(addWeeks(visit.start, recallWeeksOf(visit.patient)));
  return {
    invoice: {
      label: invoiceId ? 'View invoice' : 'Create invoice',
      icon: 'receipt-text-outline',
      onPress: () =>
        invoiceId
          ? navigation.navigate('Invoice', { invoiceId })
          : navigation.navigate('InvoiceEditor', { appointmentId }),
    },
    note: {
      label: 'View note',
      icon: 'note-text-outline',
      onPress: () => navigation.navigate('Note', { appointmentId }),
    },
    reschedule: {
      label: 'Reschedule',
      icon: 'calendar-edit',
      onPress: () => openBooking({ visit }),
    },
    rebook: {
      label: completed ? 'Book another visit' : 'Rebook',
      icon: 'calendar-plus',
      onPress: () =>
        openBooking({
          patientId,
          durationMin,
          reason: completed ? reasonAfter(visit) : reason,
          day: completed ? dueBack : undefined,
        }),
    },
  };
}
