import { localDay } from '@footround/domain/days';
import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { startVisit, startVisitEarly } from '../../store/diary/actions.js';
import { patientById } from '../../store/patients/patients.js';
import { formatLongDay } from '../../utils/dates.js';
import ConsentSheet from '../patients/ConsentSheet.jsx';

/**
 * A task whose `run(visit)` asks for consent if there is none, starts the visit
 * and opens its note.
 */
export function useStartVisit() {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const sheets = useSheets();

  async function hasConsent({ patientId }, firstDay) {
    const patient = await runtime.store.read(patientById, patientId);
    return (
      patient.consentTreatment ||
      sheets.open(ConsentSheet, {
        patient,
        kind: 'treatment',
        firstDay,
        confirmLabel: 'Record consent and start',
      })
    );
  }

  const agreesToMove = ({ start }) =>
    sheets.confirm({
      title: 'Start this visit today?',
      body: `It is booked for ${formatLongDay(start)}. It will move to now, so that the note has the right date.`,
      confirmLabel: 'Move to now and start',
    });

  return useTask(async visit => {
    const [day, today] = [visit.start, Date.now()].map(localDay);
    const early = day > today;
    const consents = await hasConsent(visit, early ? today : day);
    if (consents && (!early || (await agreesToMove(visit)))) {
      await runtime.store.act(early ? startVisitEarly : startVisit, visit.id);
      navigation.navigate('Note', { appointmentId: visit.id });
    }
  });
}
