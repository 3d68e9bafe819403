import { localDay } from '@footround/domain/days';
import { bookingForm } from '@footround/domain/diary/forms';
import { byStart } from '@footround/domain/diary/times';
import { fullAddress } from '@footround/domain/patients/address';
import { recallWeeksOf } from '@footround/domain/patients/likely';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../../hooks/useNow.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { usePractice } from '../../../hooks/useSession.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { slotSuggestions } from '../../../store/diary/slots.js';
import { patientById } from '../../../store/patients/patients.js';

/** Keeps a field at a value that is read later, until the user changes it. */
function useLateDefault({ resetField, formState }, name, defaultValue) {
  const edited = Boolean(formState.dirtyFields[name]);
  useEffect(() => {
    if (defaultValue && !edited) {
      resetField(name, { defaultValue });
    }
  }, [resetField, name, defaultValue, edited]);
}

/** The booking sheet's `form` and `values`, with its `patient` and `suggestions`. */
export function useBookingForm({ day, ...given }) {
  const today = useToday();
  const { defaultVisitMin } = usePractice();
  const form = useZodForm(bookingForm, {
    patientId: given.patientId ?? null,
    start: given.start ?? null,
    durationMin: given.durationMin ?? defaultVisitMin,
    address: given.address ?? '',
    reason: given.reason ?? '',
    repeats: false,
    weeks: recallWeeksOf({}),
    count: 4,
    following: false,
  });
  const values = useWatch({ control: form.control });
  const { patientId, start, durationMin, address } = values;
  const patient = useQuery(patientById, patientId, { skip: !patientId }).data;

  const [from, suggestFrom] = useState(start ? localDay(start) : day);
  const suggestions = useQuery(
    slotSuggestions,
    {
      id: given.id,
      patientId,
      durationMin,
      address,
      day: from > today ? from : today,
    },
    { keepPrevious: true },
  );

  const [soonest] = [...(suggestions.data ?? [])].sort(byStart);
  const keepsAddress = given.address && patientId === given.patientId;
  useLateDefault(form, 'start', !start && soonest?.start);
  useLateDefault(
    form,
    'address',
    !keepsAddress && patient && fullAddress(patient),
  );

  return { form, values, patient, suggestions, suggestFrom };
}
