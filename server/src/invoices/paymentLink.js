import { dayIn } from '@footround/domain/days';
import { settlement } from '@footround/domain/invoices/balance';
import { invoiceStatement } from '@footround/domain/invoices/statement';
import { HttpError } from '../http/HttpError.js';

const NO_LINK = {
  draft: 'Issue the invoice first. A draft has no payment link.',
  void: 'This invoice is void, so it has no payment link.',
};

/** The invoice's link, which is the same each time. */
export const createPaymentLink = ({ records, links }, practitionerId, id) =>
  records.write(practitionerId, async account => {
    const invoice = await account.get('invoice', id);
    if (!invoice) {
      throw new HttpError(404, 'not_found', 'There is no such invoice.');
    }
    if (NO_LINK[invoice.status]) {
      throw new HttpError(409, 'no_link', NO_LINK[invoice.status]);
    }
    const paymentLinkUrl = links.payUrl(practitionerId, id);
    await account.amend('invoice', id, { paymentLinkUrl });
    return paymentLinkUrl;
  });

/** What a link's token opens: `{ practice, invoice, url, pdfUrl }`, or a 404. */
export async function openLink({ records, links }, token) {
  const { practitionerId, invoice } =
    (await records.invoiceByLink(token)) ?? {};
  const practice = invoice && (await records.read(practitionerId).practice());
  if (!practice || practice.deletionRequestedAt) {
    throw new HttpError(404, 'not_found', 'This link opens no invoice.');
  }
  return {
    practice,
    invoice,
    url: links.payUrl(practitionerId, invoice.id),
    pdfUrl: links.pdfUrl(practitionerId, invoice.id),
  };
}

export async function statementOf({ records, now }, { practice, invoice }) {
  const account = records.read(practice.id);
  const { id, appointmentId, correctsId } = invoice;
  const payments = await account.where('payment', 'invoiceId', id);
  const visit =
    appointmentId && (await account.get('appointment', appointmentId));
  return invoiceStatement({
    // A payment may have come in since the invoice was read.
    invoice: { ...invoice, ...settlement(invoice, payments) },
    payments,
    practice,
    today: dayIn(practice.timeZone, now()),
    visitDay: visit && dayIn(practice.timeZone, visit.start),
    corrected: correctsId && (await account.get('invoice', correctsId)),
  });
}
