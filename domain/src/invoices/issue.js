import moment from 'moment';
import { fullName } from '../records/patient.js';

const sellerOf = practice => ({
  practiceName: practice.practiceName,
  displayName: practice.displayName,
  regNumber: practice.regNumber,
  address: practice.address,
  phone: practice.phone,
  email: practice.email,
  vatNumber: practice.vatRegistered ? practice.vatNumber : null,
});

const dueDate = (issuedAt, { paymentTermsDays }) =>
  moment.utc(issuedAt).add(paymentTermsDays, 'days').format('YYYY-MM-DD');

/** The dates, names and addresses that issuing freezes. Those given are kept. */
export function frozenAtIssue(invoice, { practice, patient, issuedAt }) {
  return {
    issuedAt,
    dueAt: invoice.dueAt ?? dueDate(issuedAt, practice),
    currency: invoice.currency ?? practice.currency,
    seller: invoice.seller ?? sellerOf(practice),
    patientName: invoice.patientName ?? fullName(patient),
    billTo: invoice.billTo ?? {
      name: fullName(patient),
      address: patient.address,
      postcode: patient.postcode,
    },
  };
}
