/**
 * An invoice's public links. The token is derived, not drawn, so a link that
 * was sent still opens after a restore, once the phone has put its invoice back.
 */
export function createLinks(publicUrl, keys) {
  const token = (practitionerId, invoiceId) =>
    keys.sign('invoice link', [practitionerId, invoiceId]);
  const payUrl = (practitionerId, invoiceId) =>
    `${publicUrl}/pay/${token(practitionerId, invoiceId)}`;
  const pdfUrl = (practitionerId, invoiceId) =>
    `${payUrl(practitionerId, invoiceId)}/invoice.pdf`;
  // The gateway is given this one, so it must not lead to the invoice.
  const cardReturnUrl = attemptId => `${publicUrl}/pay/back/${attemptId}`;

  return { token, payUrl, pdfUrl, cardReturnUrl };
}
