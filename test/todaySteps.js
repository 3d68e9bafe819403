// What the tests of Today's screens share.
import { addDays, localDay } from '@footround/domain/days';
import { instantAt } from '@footround/domain/diary/times';
import { screen, within } from '@testing-library/react-native';
import { anAppointment, aTextablePatient } from './builders.js';

/** Saves a Mr or Mrs Price who can be texted, with a visit some `days` from today. */
export async function seedPrice(
  tx,
  firstName,
  { days = 0, clock = '10:00', patient, ...visit } = {},
) {
  const { id: patientId } = await tx.save(
    'patient',
    aTextablePatient({
      firstName,
      lastName: 'Price',
      consentTreatment: true,
      ...patient,
    }),
  );
  const start = instantAt(addDays(localDay(tx.now()), days), clock);
  return tx.save('appointment', anAppointment({ patientId, start, ...visit }));
}

export const inGroup = async name => within(await screen.findByLabelText(name));
