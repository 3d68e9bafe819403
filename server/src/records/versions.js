import { inChunks } from '../database/inChunks.js';
import { rowsAmong } from './reader.js';

/** Keeps the versions that lost a merge or were replaced by one. */
export function keepVersions(db, practitionerId, versions, keptAt) {
  const rows = versions.map(({ type, id, updatedAt, outcome, data }) => ({
    practitionerId,
    type,
    recordId: id,
    updatedAt,
    outcome,
    keptAt,
    patientId: type === 'patient' ? id : (data.patientId ?? null),
    data: JSON.stringify(data),
  }));
  return inChunks(rows, chunk => db('versions').insert(chunk));
}

/** Erases these records' versions; for a patient, every version about them. */
export function eraseVersions(db, practitionerId, type, ids) {
  const versionsOf = chunk =>
    type === 'patient'
      ? rowsAmong(db, 'versions', 'patientId', chunk)
      : rowsAmong(db, 'versions', 'recordId', chunk).where({ type });
  return inChunks(ids, chunk =>
    db('versions')
      .whereIn('id', versionsOf(chunk).where({ practitionerId }).select('id'))
      .delete(),
  );
}
