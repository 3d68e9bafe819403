import { toInstant } from '../../days.js';
import { instant } from '../../fields.js';
import { skipAfterLosing, skipNumbers } from '../../invoices/numbers.js';
import { LIMITS } from '../../limits.js';
import { RuleError } from '../../RuleError.js';

// Synced before yet unknown here: the backup is older than the practice.
function putBack(practice, write, { now }) {
  const createdAt = instant.safeParse(write.data.createdAt).data ?? write.base;
  const skip = skipAfterLosing(now - Date.parse(createdAt));
  return { createdAt, ...skipNumbers(practice, skip) };
}

export function mergePractitioner({
  write,
  current,
  incoming,
  newer,
  context,
}) {
  if (write.id !== context.practitionerId) {
    throw new RuleError('invalid', 'id: This is not your practice’s id');
  }
  const reached = current?.nextInvoiceSeq ?? 0;
  if (incoming.nextInvoiceSeq > Math.max(LIMITS.invoiceSeq, reached)) {
    throw new RuleError(
      'invalid',
      `nextInvoiceSeq: Use ${LIMITS.invoiceSeq} or less`,
    );
  }
  if (!current) {
    return {
      ...incoming,
      authSubject: context.practitionerId,
      createdAt: toInstant(context.now),
      ...(write.base && putBack(incoming, write, context)),
    };
  }
  const winner = newer ? incoming : current;
  return {
    ...winner,
    currency: current.currencyFixed ? current.currency : winner.currency,
    nextInvoiceSeq: Math.max(reached, incoming.nextInvoiceSeq),
  };
}
