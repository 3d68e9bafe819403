import { defineQuery } from '../defineQuery.js';

const TALLY = `SELECT count(*) AS count, coalesce(sum(balanceMinor), 0) AS minor
  FROM invoices`;

/**
 * As of the day given: `counts` of draft, issued (all that are unpaid), overdue,
 * paid, void and owedBack, with `outstandingMinor`, `overdueMinor` and
 * `owedBackMinor`. Only unsettled invoices are read.
 */
export const invoiceSummary = defineQuery(['invoice'], async (db, today) => {
  const [statuses, [unpaid], [overdue], [owedBack]] = await Promise.all([
    db.rows('SELECT status, count FROM invoiceCounts'),
    db.rows(`${TALLY} WHERE status = 'issued'`),
    db.rows(`${TALLY} WHERE status = 'issued' AND dueAt < ?`, [today]),
    db.rows(`${TALLY} INDEXED BY invoices_owed_back WHERE balanceMinor < 0`),
  ]);
  const counts = { draft: 0, issued: 0, paid: 0, void: 0 };
  for (const { status, count } of statuses) {
    counts[status] = count;
  }
  return {
    counts: { ...counts, overdue: overdue.count, owedBack: owedBack.count },
    outstandingMinor: unpaid.minor,
    overdueMinor: overdue.minor,
    owedBackMinor: Math.abs(owedBack.minor),
  };
});

/** A patient's `{ unpaidCount, outstandingMinor, owedBackMinor }`. */
export const patientBalance = defineQuery(
  ['invoice'],
  async (db, patientId) => {
    const ofPatient = `${TALLY} WHERE patientId = ? AND balanceMinor`;
    const [unpaid] = await db.rows(`${ofPatient} > 0`, [patientId]);
    const [owedBack] = await db.rows(`${ofPatient} < 0`, [patientId]);
    return {
      unpaidCount: unpaid.count,
      outstandingMinor: unpaid.minor,
      owedBackMinor: Math.abs(owedBack.minor),
    };
  },
);
