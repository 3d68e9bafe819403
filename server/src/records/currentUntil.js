import { isUnpaid } from '@footround/domain/invoices/balance';

const ALWAYS = Number.MAX_SAFE_INTEGER;
const NEVER = 0;

const until = instant => (instant ? Date.parse(instant) : NEVER);

const RULES = {
  appointment: ({ status, start }) =>
    status === 'in_progress' ? ALWAYS : until(start),
  note: ({ status, visitAt }) => (status === 'draft' ? ALWAYS : until(visitAt)),
  recommendation: ({ createdAt }) => until(createdAt),
  invoice: data => (data.status === 'draft' || isUnpaid(data) ? ALWAYS : NEVER),
  // A payment goes with its invoice, which the pull looks up.
  payment: () => NEVER,
  message: ({ sentAt }) => until(sentAt),
  conflict: ({ resolved }) => (resolved ? NEVER : ALWAYS),
};

/** The time at which a record becomes history, which a new phone gets last. */
export const currentUntil = ({ type, data }) =>
  data ? (RULES[type]?.(data) ?? ALWAYS) : NEVER;
