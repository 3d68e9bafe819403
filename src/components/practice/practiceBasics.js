import {
  currency,
  defaultVisitMin,
  invoicePrefix,
  paymentTermsDays,
  practitioner,
} from '@footround/domain/records/practice';
import { blankAsNull } from '../../utils/formRules.js';

/** The rules of IdentityFields and InvoicingFields. */
export const practiceBasics = practitioner
  .pick({ practiceName: true, displayName: true })
  .extend({
    regNumber: blankAsNull(practitioner.shape.regNumber),
    defaultVisitMin,
    currency,
    invoicePrefix,
    paymentTermsDays,
  });
