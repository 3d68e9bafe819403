const SIGNATURE = '{my name}, {practice}';

/**
 * Each kind of message, with the wording that it has until that is edited.
 * `about` is the record that fills its placeholders.
 */
export const TEMPLATES = {
  confirmation: {
    label: 'Confirmation',
    subject: 'Your visit is booked',
    about: 'appointment',
    body: `Hello {name}, {your} foot care visit is booked for {day} at {time}. Please let me know if that needs to change.\n${SIGNATURE}`,
  },
  reminder: {
    label: 'Reminder',
    subject: 'A reminder of your visit',
    about: 'appointment',
    body: `Hello {name}, a reminder that {your} foot care visit is on {day} at {time}. Please let me know if that no longer suits.\n${SIGNATURE}`,
  },
  runningLate: {
    label: 'Running late',
    subject: 'Running late',
    about: 'appointment',
    body: `Hello {name}, I'm sorry, I'm running about {minutes late} minutes late for {your} {time} visit. I should be there by {new time}.\n${SIGNATURE}`,
  },
  dueBack: {
    label: 'Due back',
    subject: 'Your next visit is due',
    about: 'patient',
    body: `Hello {name}, {your} next foot care visit is due. Let me know which days suit and I'll book it in.\n${SIGNATURE}`,
  },
  recommendation: {
    label: 'Recommendation',
    subject: 'Foot care advice',
    about: 'recommendation',
    body: `Hello {name}, here is what I recommend for {your} feet:\n{treatment}.\n{advice}\n{product}\n${SIGNATURE}`,
  },
  invoice: {
    label: 'Invoice',
    subject: 'Invoice {invoice number}',
    about: 'invoice',
    body: `Hello {name}, here is invoice {invoice number} for {your} foot care. {amount due} is due by {due date}.\nHow to pay: {pay link}\nPDF: {pdf link}\n${SIGNATURE}`,
  },
  overdue: {
    label: 'Overdue',
    subject: 'Invoice {invoice number} is overdue',
    about: 'invoice',
    body: `Hello {name}, {amount due} is still to pay on invoice {invoice number}, which was due on {due date}. If you have just paid, thank you.\nHow to pay: {pay link}\n${SIGNATURE}`,
  },
  receipt: {
    label: 'Receipt',
    subject: 'Receipt for invoice {invoice number}',
    about: 'invoice',
    body: `Hello {name}, thank you for paying {amount paid}. Invoice {invoice number} is settled.\nReceipt: {pdf link}\n${SIGNATURE}`,
  },
};

export const TEMPLATE_KINDS = Object.keys(TEMPLATES);

/** The wording in use, given the saved messageTemplate records by id. */
export const wordingOf = (kind, saved) =>
  saved[kind]?.body ?? TEMPLATES[kind].body;
