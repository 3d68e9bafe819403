// What the tests of booking share.
import { addDays, dateAt, localDay } from '@footround/domain/days';
import { instantAt, mondayOf } from '@footround/domain/diary/times';
import { act, screen } from '@testing-library/react-native';
import { anAppointment, aPatient } from './builders.js';
import { pickDate, press, renderApp } from './renderApp.jsx';

export const today = () => localDay(Date.now());

/** A working day that is always ahead: the Tuesday of the week after next. */
export const comingTuesday = () => addDays(mondayOf(today()), 15);

export async function choosePatient(name) {
  await press(/^Patient, /);
  await press(new RegExp(name));
}

export async function chooseStart(day, clock) {
  await pickDate('Date', dateAt(day, clock));
  await pickDate('Time', dateAt(day, clock));
}

async function goToDate(day) {
  await press('Go to a date');
  const [picker] = screen.UNSAFE_getAllByProps({
    mode: 'date',
    themeVariant: 'light',
  });
  act(() => picker.props.onValueChange({}, dateAt(day, '12:00')));
  await press('Done');
}

/**
 * The app on a `day` of the Diary, with two patients. Each of `visits` is Harold
 * Pugh's, at its `clock` on that day or its own. Siân O'Neill has none.
 */
export async function renderDiary({
  day = comingTuesday(),
  visits = [],
  harold,
} = {}) {
  const app = await renderApp({
    async seed(tx) {
      await tx.save('patient', aPatient());
      const { id: patientId } = await tx.save(
        'patient',
        aPatient({
          firstName: 'Harold',
          lastName: 'Pugh',
          address: '9 Corve Street, Ludlow',
          phone: '+447700900123',
          consentTreatment: true,
          ...harold,
        }),
      );
      return tx.saveAll(
        'appointment',
        visits.map(({ day: on = day, clock, ...fields }) =>
          anAppointment({ patientId, start: instantAt(on, clock), ...fields }),
        ),
      );
    },
  });
  await press('Diary', 'tab');
  await goToDate(day);
  return app;
}
