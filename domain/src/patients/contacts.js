import { fullName } from '../records/patient.js';
import { tidyPhone } from './phones.js';

/** Who can be rung about a patient, as `{ who, name, phone }`, the patient first. */
export const peopleToCall = patient =>
  [
    {
      who: 'patient',
      name: fullName(patient),
      phone: tidyPhone(patient.phone),
    },
    {
      who: 'carer',
      name: patient.carerName || 'Carer',
      phone: tidyPhone(patient.carerPhone),
    },
  ].filter(person => person.phone);

export const hasCarer = patient =>
  Object.keys(patient).some(name => name.startsWith('carer') && patient[name]);
