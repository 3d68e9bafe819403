// A `range` is { practitionerId, stage, after, upTo, highWater, cutOff }.
import { TYPE_NAMES } from '@footround/domain/records/types';
import { tableOf } from '../records/rows.js';

const CURRENT_INVOICES = `SELECT id FROM invoices
  WHERE "practitionerId" = :practitionerId AND "currentUntil" >= :cutOff`;

// History leaves out only what the first stage is sure to have sent. An invoice
// that changed since the pull began may not have been current at that time.
const STAGE_FILTERS = {
  current: type =>
    type === 'payment'
      ? `"invoiceId" IN (${CURRENT_INVOICES})`
      : '"currentUntil" >= :cutOff',
  history: type =>
    type === 'payment'
      ? `(${CURRENT_INVOICES}
          AND id = payments."invoiceId" AND seq <= :highWater) IS NULL`
      : '"currentUntil" < :cutOff',
  changes: () => 'TRUE',
};

const rowsIn = (type, { stage }) => `FROM "${tableOf(type)}"
  WHERE "practitionerId" = :practitionerId AND seq > :after AND seq <= :upTo
  AND ${STAGE_FILTERS[stage](type)}`;

async function select(db, sql, bindings) {
  const result = await db.raw(sql, bindings);
  return result.rows ?? result;
}

/** The `type`, `seq` and `bytes` of a range's first records, in order. */
export function outline(db, range, limit) {
  const parts = TYPE_NAMES.map(
    type => `SELECT '${type}' AS type, seq, bytes ${rowsIn(type, range)}`,
  );
  const sql = `${parts.join(' UNION ALL ')} ORDER BY seq LIMIT :limit`;
  return select(db, sql, { ...range, limit });
}

/**
 * A range's records as they go over the wire: runs of JSON objects with commas
 * between. The stored text is never parsed. Ids and stamps need no escaping.
 */
export async function wireText(db, range, types) {
  const parts = TYPE_NAMES.filter(type => types.has(type)).map(
    type => `SELECT string_agg(
      '{"type":"${type}","id":"' || id || '","updatedAt":"' || "updatedAt" ||
      coalesce('","data":' || data || '}', '","deleted": true}'), ','
    ) AS text ${rowsIn(type, range)}`,
  );
  const rows = parts.length
    ? await select(db, parts.join(' UNION ALL '), range)
    : [];
  return rows.flatMap(row => row.text ?? []);
}
