import { z } from 'zod';
import * as field from './fields.js';

/** What can be asked of `POST /downloads`. Both days are inside the range. */
export const downloadRequest = z
  .object({
    kind: field.oneOf([
      'export',
      'patients',
      'invoices',
      'payments',
      'patientRecord',
    ]),
    from: field.optional(field.day),
    to: field.optional(field.day),
    patientId: field.optional(field.recordId),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose a last day that is not before the first',
  })
  .refine(({ kind, patientId }) => kind !== 'patientRecord' || patientId, {
    path: ['patientId'],
    error: 'Say whose record to download',
  });

export const isWithin = (day, { from, to }) =>
  (!from || day >= from) && (!to || day <= to);
