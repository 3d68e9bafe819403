import { addDays, dateAt, toInstant } from '../days.js';
import { USUAL_MINUTES_LATE } from './compose.js';
import { fillPlaceholders } from './placeholders.js';
import { recipientsFor } from './recipients.js';

const patient = { firstName: 'Jean', lastName: 'Example' };

/** A wording as a made-up patient would get it from this practice. */
export const exampleMessage = (kind, wording, { practice, today }) =>
  fillPlaceholders(kind, wording, {
    practice,
    patient,
    recipient: recipientsFor(patient)[0],
    minutesLate: USUAL_MINUTES_LATE,
    appointment: { start: toInstant(dateAt(addDays(today, 1), '10:00')) },
    recommendation: {
      title: 'Callus reduction',
      site: 'Left foot, heel',
      frequencyWeeks: 6,
      advice: 'Rub in cream each night, but not between the toes.',
      product: '10% urea cream',
    },
    invoice: {
      number: `${practice.invoicePrefix}0042`,
      currency: practice.currency,
      totalMinor: 3800,
      paidMinor: kind === 'receipt' ? 3800 : 0,
      dueAt: addDays(
        today,
        kind === 'overdue' ? -7 : practice.paymentTermsDays,
      ),
      paymentLinkUrl: 'https://example.com/pay',
      pdfUrl: 'https://example.com/invoice.pdf',
    },
  });
