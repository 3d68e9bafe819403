import { splitInvoiceNumber } from '@footround/domain/invoices/numbers';
import { LIMITS } from '@footround/domain/limits';
import { fullName } from '@footround/domain/records/patient';
import { defineQuery } from '../defineQuery.js';
import { deletedPatientIds, matchingPatientIds } from '../patients/search.js';
import { LIST } from '../tables.js';

const LISTED = ['invoice', 'patient'];
// More than share any one name. Only a lone first letter can match more.
const MOST_PATIENTS_SEARCHED = 500;
const NEWEST_FIRST = 'ORDER BY listedAt DESC, seq DESC';

const withStatus = status =>
  `WHERE status = '${status}' ORDER BY issuedAt DESC, seq DESC, rowid DESC`;

const FILTERS = {
  draft: withStatus('draft'),
  issued: withStatus('issued'),
  overdue: "WHERE status = 'issued' AND dueAt < ? ORDER BY dueAt",
  paid: withStatus('paid'),
  owedBack: `INDEXED BY invoices_owed_back WHERE balanceMinor < 0 ${NEWEST_FIRST}`,
  void: withStatus('void'),
};

/** The first `limit` `invoices`, each with its `patientName`, and if there are `more`. */
async function pageOfInvoices(db, clause, params, limit) {
  const found = await db.records(
    `SELECT data FROM invoices ${clause} LIMIT ?`,
    [...params, limit + 1],
  );
  const page = found.slice(0, limit);
  // The name is only frozen onto an invoice at issue.
  const patients = await db.byId(
    'patient',
    page.filter(each => !each.patientName).map(each => each.patientId),
  );
  const named = invoice => {
    const patient = patients[invoice.patientId];
    const patientName = invoice.patientName ?? (patient && fullName(patient));
    return { ...invoice, patientName };
  };
  return { invoices: page.map(named), more: found.length > limit };
}

// "FH-0007", "fh7" and "7" are one number. Anything else is a patient.
async function search(db, text, limit) {
  const { prefix, seq } = splitInvoiceNumber(text);
  const numbered = await pageOfInvoices(
    db,
    `WHERE seq = ? AND number LIKE ? ${NEWEST_FIRST}`,
    [seq, `%${prefix.replace(/[^a-z\d]+/gi, '%')}%`],
    limit,
  );
  if (numbered.invoices.length) {
    return numbered;
  }
  const patientIds = [
    ...(await matchingPatientIds(db, text, MOST_PATIENTS_SEARCHED)),
    ...(await deletedPatientIds(db, text)),
  ];
  // The page is chosen in the index, so that only its own records are read.
  return pageOfInvoices(
    db,
    `WHERE rowid IN (SELECT rowid FROM invoices
       WHERE patientId IN ${LIST} ${NEWEST_FIRST} LIMIT ?) ${NEWEST_FIRST}`,
    [JSON.stringify(patientIds), limit + 1],
    limit,
  );
}

/** A page of the invoices under a `filter`, or of all that match some `text`. */
export const listedInvoices = defineQuery(
  LISTED,
  async (db, { filter, text = '', today, limit }) => {
    const params = filter === 'overdue' ? [today] : [];
    const page = text
      ? await search(db, text.slice(0, LIMITS.line).replace(/\s+/g, ' '), limit)
      : await pageOfInvoices(db, FILTERS[filter], params, limit);
    return { filter, text, ...page };
  },
);

export const patientInvoices = defineQuery(LISTED, (db, { patientId, limit }) =>
  pageOfInvoices(db, `WHERE patientId = ? ${NEWEST_FIRST}`, [patientId], limit),
);
