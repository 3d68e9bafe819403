import { dequal } from 'dequal';
import { dayIn } from '../../days.js';
import { frozenAtIssue } from '../../invoices/issue.js';
import { invoiceTotals, totalsProblem } from '../../invoices/totals.js';
import { RuleError } from '../../RuleError.js';

const invalid = message => new RuleError('invalid', message);

// A write that gives no rate says by its `vatMinor` whether VAT applies.
function rateOf(invoice, sent, practice) {
  if (typeof sent.vatMinor !== 'number') {
    return invoice.vatRate;
  }
  const implied = sent.vatMinor ? invoice.vatRate || practice?.vatRate : 0;
  return sent.vatRate ?? implied;
}

function withCheckedTotals(invoice, sent, practice) {
  const rated = { ...invoice, vatRate: rateOf(invoice, sent, practice) ?? 0 };
  const problem = totalsProblem(rated);
  if (problem) {
    throw invalid(`${problem.field}: ${problem.message}`);
  }
  const { subtotalMinor, ...totals } = invoiceTotals(rated);
  for (const [name, minor] of Object.entries(totals)) {
    if ((sent[name] ?? minor) !== minor) {
      throw invalid(`${name}: The lines, discount and VAT rate make ${minor}`);
    }
  }
  return { ...rated, ...totals };
}

function issue(invoice, practice, { set, context, write, claimNumber }) {
  if (!practice) {
    throw new RuleError(
      'missing_parent',
      'Set up the practice before issuing an invoice',
    );
  }
  if (!invoice.lines.length) {
    throw invalid('lines: Add a line before issuing');
  }
  const frozen = frozenAtIssue(invoice, {
    practice,
    patient: set.data('patient', invoice.patientId),
    issuedAt: invoice.issuedAt ?? dayIn(practice.timeZone, context.now),
  });
  claimNumber({ wasConfirmed: write.data.numberConfirmed === true });
  return { ...invoice, ...frozen };
}

// Once issued, the only way on is to void.
function mergeOntoIssued(merge) {
  const { current, incoming, write, report } = merge;
  const { lines, discountMinor, totalMinor, number } = incoming;
  const contested = number ? merge.unaware : merge.concurrent;
  if (
    contested &&
    !(dequal(lines, current.lines) && totalMinor === current.totalMinor)
  ) {
    report('invoiceReplaced', { lines, discountMinor, totalMinor });
  }
  // After a restore, a phone that never heard of the confirmation came first.
  const wasConfirmed = write.data.numberConfirmed && !merge.repeat;
  if (wasConfirmed && number !== current.number) {
    report('renumbered', { number });
  }
  if (incoming.status !== 'void' || current.status === 'void') {
    return current;
  }
  const { status, voidReason, voidedAt } = incoming;
  return { ...current, status, voidReason, voidedAt };
}

export function mergeInvoice(merge) {
  const { current, incoming, newer, write, set, context } = merge;
  if (current && current.status !== 'draft') {
    return mergeOntoIssued(merge);
  }
  const practice = set.data('practitioner', context.practitionerId);
  const invoice = withCheckedTotals(incoming, write.data, practice);
  if (invoice.status !== 'draft') {
    return issue(invoice, practice, merge);
  }
  return newer ? { ...invoice, number: null } : current;
}
