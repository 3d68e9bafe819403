import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useForeground } from '../../hooks/useForeground.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useToast } from '../../hooks/useToast.js';
import {
  REMINDER_TYPES,
  updateReminders,
} from '../../store/workflow/visitReminders.js';

/** Keeps the phone's reminders in step with the diary, and opens the visit of one that is tapped. */
export default function VisitReminders() {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const toast = useToast();
  const warned = useRef(false);
  const { store } = runtime;
  const { reminders } = runtime.device;

  const update = useCallback(
    options =>
      updateReminders(store, reminders, options).catch(() => {
        // A store that was closed by signing out is no fault.
        if (runtime.store === store && !warned.current) {
          warned.current = true;
          toast.warning('This phone couldn’t set your visit reminders.');
        }
      }),
    [runtime, store, reminders, toast],
  );

  useForeground(update);
  useEffect(() => {
    update({ afresh: true });
    return store.subscribe(({ types }) => {
      if (types.some(type => REMINDER_TYPES.includes(type))) {
        update();
      }
    });
  }, [store, update]);

  useEffect(
    () =>
      reminders.onOpen(appointmentId =>
        navigation.navigate('Appointment', { appointmentId }),
      ),
    [reminders, navigation],
  );

  return null;
}
