/**
 * The ways to pay, as people name them. A payment's `method` has three values,
 * so a cheque or the practitioner's own card machine is a transfer with a `via`.
 */
export const TENDERS = {
  cash: { name: 'Cash', phrase: 'cash', method: 'cash', via: null },
  reader: {
    name: 'Card machine',
    phrase: 'by card machine',
    method: 'transfer',
    via: 'reader',
  },
  cheque: {
    name: 'Cheque',
    phrase: 'by cheque',
    method: 'transfer',
    via: 'cheque',
  },
  transfer: {
    name: 'Bank transfer',
    phrase: 'by bank transfer',
    method: 'transfer',
    via: null,
  },
  card: {
    name: 'Card online',
    phrase: 'by card online',
    method: 'card',
    via: null,
  },
};

/** Those that the practitioner records. Online cards come from the gateway. */
export const MANUAL_TENDERS = Object.keys(TENDERS).filter(
  tender => tender !== 'card',
);

export const tenderOf = payment => payment.via ?? payment.method;

const REVERSED_AS = {
  refund: 'refunded',
  mistake: 'reversed',
  moved: 'moved to another invoice',
};

/** "Cash", "Cheque refunded": the same on the phone, the PDF and the page. */
export function paymentName(payment) {
  const { name } = TENDERS[tenderOf(payment)];
  if (payment.reversesId) {
    return `${name} ${REVERSED_AS[payment.reversalKind ?? 'mistake']}`;
  }
  return payment.releasedById ? `${name} moved from a void invoice` : name;
}
