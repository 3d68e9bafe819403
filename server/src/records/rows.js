import { RECORD_TYPES } from '@footround/domain/records/types';
import { currentUntil } from './currentUntil.js';

export const tableOf = type => `${type}s`;

// Fields that have a column of their own, beside those that name a parent.
const QUERIED_FIELDS = {
  practitioner: ['deletionRequestedAt'],
  patient: ['archivedAt'],
  invoice: ['number'],
};

const columnFields = type => [
  ...Object.keys(RECORD_TYPES[type].parents ?? {}),
  ...(QUERIED_FIELDS[type] ?? []),
];

export function toRow(record, { practitionerId, seq, links }) {
  const { type, id, updatedAt, data, meta } = record;
  const json = data ? JSON.stringify(data) : null;
  const row = {
    practitionerId,
    id,
    seq,
    updatedAt,
    currentUntil: currentUntil(record),
    bytes: Buffer.byteLength(json ?? ''),
    meta: JSON.stringify(meta),
    data: json,
  };
  for (const field of columnFields(type)) {
    row[field] = data?.[field] ?? null;
  }
  if (type === 'invoice') {
    row.linkToken = row.number ? links.token(practitionerId, id) : null;
  }
  return row;
}

export const fromRow = (type, { id, updatedAt, data, meta }) => ({
  type,
  id,
  updatedAt,
  data: JSON.parse(data) ?? undefined,
  deleted: data === null,
  meta: JSON.parse(meta),
});
