import { findRecords, writeRecords } from './tables.js';

/** Unpaid invoices that the server knows and has not yet given a link. */
export async function invoicesWantingLinks(sql) {
  const rows = await sql(
    `SELECT id FROM invoices
     WHERE status = 'issued' AND numberConfirmed AND paymentLinkUrl IS NULL
       AND id NOT IN (SELECT invoiceId FROM linkRefusals)`,
  );
  return rows.map(row => row.id);
}

export async function storeLink(sql, invoiceId, paymentLinkUrl) {
  const found = await findRecords(sql)('invoice', 'id', [invoiceId]);
  const linked = found.map(record => ({
    ...record,
    data: { ...record.data, paymentLinkUrl },
  }));
  await writeRecords(sql, linked);
  return linked;
}

/** Notes why the server refused a link. With no reason, it is asked again. */
export async function storeLinkRefusal(sql, invoiceId, reason) {
  await (reason
    ? sql('REPLACE INTO linkRefusals VALUES (?, ?)', [invoiceId, reason])
    : sql('DELETE FROM linkRefusals WHERE invoiceId = ?', [invoiceId]));
  return [{ type: 'invoice' }];
}
