import * as field from '@footround/domain/fields';
import { LIMITS } from '@footround/domain/limits';
import { phoneInput } from '@footround/domain/patients/input';
import { formatPhone } from '@footround/domain/patients/phones';
import {
  accountNumber,
  iban,
  sortCode,
} from '@footround/domain/practice/bankDetails';
import { practitioner } from '@footround/domain/records/practice';
import { practiceBasics } from '../../components/practice/practiceBasics.js';

const { blankAsNull } = field;
const stored = practitioner.shape;

const needs = (given, wanted, message) => [
  values => !values[given] || Boolean(values[wanted]),
  { path: [wanted], message },
];

/** `reachedSeq` is the next invoice number as it stands, which can only rise. */
export const practiceDetailsForm = reachedSeq =>
  practiceBasics
    .extend({
      address: blankAsNull(stored.address),
      // Kept as it is written, since it is only ever printed.
      phone: blankAsNull(phoneInput.transform(formatPhone)),
      email: blankAsNull(stored.email),
      nextInvoiceSeq: field
        .wholeNumber(1, Math.max(LIMITS.invoiceSeq, reachedSeq))
        .min(
          reachedSeq,
          `Numbers are never reused. Enter ${reachedSeq} or more`,
        ),
      vatRegistered: stored.vatRegistered,
      vatNumber: blankAsNull(stored.vatNumber),
      vatRate: field.rate,
      bankAccountName: blankAsNull(stored.bankAccountName),
      bankSortCode: blankAsNull(sortCode),
      bankAccountNumber: blankAsNull(accountNumber),
      bankIban: blankAsNull(iban),
    })
    .refine(
      ...needs(
        'vatRegistered',
        'vatNumber',
        'Enter your VAT number, which a VAT invoice must show',
      ),
    )
    .refine(
      ...needs('bankAccountNumber', 'bankSortCode', 'Enter the sort code too'),
    )
    .refine(
      ...needs(
        'bankSortCode',
        'bankAccountNumber',
        'Enter the account number too',
      ),
    );

/** Only what was edited, so that saving keeps what a sync brought meanwhile. */
export const editedFields = (values, opened) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== opened[name]),
  );
