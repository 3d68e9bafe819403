import { parse } from 'node-html-parser';
import {
  aPatient,
  aPayment,
  aPractice,
  anInvoice,
  aWrite,
} from '../builders.js';
import { bodyOf } from './httpClient.js';

export const BANK = {
  bankAccountName: 'M Shah',
  bankSortCode: '00-00-00',
  bankAccountNumber: '12345678',
};

/** A practice on a test server with one patient, ready to `issue` invoices. */
export async function billingPractice(
  server,
  { practice, patient, email } = {},
) {
  const phone = await server.signIn(email);
  const { practitionerId } = phone;

  async function save(type, data) {
    const [result] = await phone.push([aWrite(type, data)]);
    if (result.status === 'rejected') {
      throw new Error(result.reason);
    }
    return data;
  }

  await save(
    'practitioner',
    aPractice({ id: practitionerId, ...BANK, ...practice }),
  );
  const { id: patientId } = await save('patient', aPatient(patient));

  /** An invoice for £55 unless told otherwise, and what can be done to it. */
  async function issue(fields) {
    const { id } = await save('invoice', anInvoice({ patientId, ...fields }));
    const { url } = bodyOf(
      await phone.http.post(`/invoices/${id}/payment-link`),
    );
    const stored = () => server.services.records.read(practitionerId);
    const page = async (address = url) =>
      parse(bodyOf(await server.http.get(address))).querySelector('body');
    let cookie;
    async function pressPay() {
      const { headers } = await server.http.post(`${url}/card`);
      cookie = headers['set-cookie']?.[0] ?? cookie;
      return headers.location;
    }
    async function comeBack() {
      const { headers } = await server.http.get(
        cookie.match(/Path=([^;]+)/)[1],
        { headers: { Cookie: cookie.split(';')[0] } },
      );
      return page(headers.location);
    }
    return {
      id,
      url,
      page,
      /** Resolves to where the button leads. */
      pressPay,
      /** Resolves to the gateway's id for the attempt. */
      startCard: async () => (await pressPay()).match(/\/card-page\/(\w+)$/)[1],
      /** The page that a payer back from the gateway ends on. */
      comeBack,
      pdf: async () =>
        bodyOf(
          await server.http.get(`${url}/invoice.pdf`, {
            responseType: 'arraybuffer',
          }),
        ),
      data: () => stored().get('invoice', id),
      payments: () => stored().where('payment', 'invoiceId', id),
      pay: payment => save('payment', aPayment({ invoiceId: id, ...payment })),
      makeVoid: voidReason =>
        save('invoice', { id, status: 'void', voidReason }),
    };
  }

  /** Connects a new merchant at the stand-in gateway, with webhooks held back. */
  async function connect(gateway, keys) {
    const merchant = gateway.addMerchant(keys);
    const { apiKey, webhookKey, profileId } = merchant;
    const { webhookUrl } = bodyOf(
      await phone.http.put('/card-gateway', { apiKey, webhookKey, profileId }),
    );
    const notify = (id, type = 'payment_succeeded', options) =>
      merchant.deliver(merchant.event(id, type), {
        url: webhookUrl,
        ...options,
      });
    return { merchant, webhookUrl, notify };
  }

  return { phone, practitionerId, patientId, save, issue, connect };
}
