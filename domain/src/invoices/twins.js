const TIES = ['appointmentId', 'correctsId'];

export const stands = invoice => ['issued', 'paid'].includes(invoice?.status);

/** Another standing invoice for the same visit, or copy of the same void one. */
export const twinAmong = (invoices, invoice) =>
  invoices.find(
    other =>
      other.id !== invoice.id &&
      TIES.some(tie => invoice[tie] && other[tie] === invoice[tie]) &&
      stands(other) &&
      stands(invoice),
  ) ?? null;
