import { addDays, localDay } from '@footround/domain/days';
import { screen } from '@testing-library/react-native';
import { anInvoice, aPatient, aPayment, aTreatment } from './builders.js';
import { press, renderApp } from './renderApp.jsx';

export const daysAgo = count => addDays(localDay(Date.now()), -count);

/** The app's Invoices tab, with a patient, a treatment and what `seed` adds. */
export async function openInvoices({ seed, patient: fields, ...options } = {}) {
  const app = await renderApp({
    ...options,
    async seed(tx) {
      const patient = await tx.save('patient', aPatient(fields));
      await tx.save('treatment', aTreatment());
      const invoice = more =>
        tx.save(
          'invoice',
          anInvoice({ patientId: patient.id, issuedAt: daysAgo(0), ...more }),
        );
      return { patient, ...(await seed?.(tx, invoice, patient)) };
    },
  });
  await press('Invoices', 'tab');
  return app;
}

export async function startNewInvoice() {
  await press('New invoice');
  await press(/Siân O.Neill/);
}

/** FH-0001 on its own screen: £55, with these `payments` made just now. */
export async function openInvoice({ payments = [], ...options } = {}) {
  const app = await openInvoices({
    ...options,
    async seed(tx, invoice) {
      const { id: invoiceId } = await invoice();
      const at = new Date().toISOString();
      await tx.saveAll(
        'payment',
        payments.map(each => aPayment({ invoiceId, at, ...each })),
      );
      return { invoiceId };
    },
  });
  app.invoice = () => app.get('invoice', app.seeded.invoiceId);
  if ((await app.invoice()).status === 'paid') {
    await press('Paid, 1', 'radio');
  }
  await press(/FH-0001/);
  return app;
}

export const expectShown = text =>
  expect(screen.getByText(text)).toBeOnTheScreen();

/** The figure on the gradient card, such as "Outstanding, £35.00". */
export const expectHeadline = label =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
