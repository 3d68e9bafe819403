const SETTLED = {
  paid: { label: 'Paid', tone: 'good', summary: 'Paid in full. Thank you.' },
  void: {
    label: 'Void',
    tone: 'danger',
    summary: 'This invoice is void: it was cancelled. Please do not pay it.',
  },
};

/** Where an invoice stands, in the words of the payer's page and the PDF. */
export function standingOf({
  state,
  overdue,
  dueOn,
  balance,
  owedBack,
  seller,
}) {
  if (SETTLED[state]) {
    const refund = ` ${seller.name} owes you ${balance.amount}.`;
    const summary = SETTLED[state].summary + (owedBack ? refund : '');
    return { ...SETTLED[state], summary, payable: false };
  }
  const unpaidLabel = overdue ? 'Overdue' : 'Due';
  return {
    label: state === 'partPaid' ? 'Part paid' : unpaidLabel,
    tone: overdue ? 'warning' : 'info',
    summary: overdue
      ? `Payment was due on ${dueOn}.`
      : `Please pay by ${dueOn}.`,
    payable: true,
  };
}
