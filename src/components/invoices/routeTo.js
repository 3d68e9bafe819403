/** Where an invoice opens: `navigation.navigate(...routeTo(invoice))`. */
export const routeTo = ({ id, status }) => [
  status === 'draft' ? 'InvoiceEditor' : 'Invoice',
  { invoiceId: id },
];
