import { restoreAlerts } from '@footround/domain/patients/restoreAlerts';
import { defineQuery } from '../defineQuery.js';

export const openConflictCount = defineQuery(['conflict'], async db => {
  const [{ count }] = await db.rows(
    'SELECT count(*) AS count FROM conflicts WHERE resolved = 0',
  );
  return count;
});

/** Open conflicts, each with `lost` parsed, and the records that it is about. */
export async function openConflicts(db, limit) {
  const conflicts = await db.records(
    'SELECT data FROM conflicts WHERE resolved = 0 ORDER BY recordId LIMIT ?',
    [limit],
  );
  const patients = await db.byId(
    'patient',
    conflicts.map(each => each.patientId),
  );
  const recordIds = conflicts.map(each => each.recordId);
  const invoices = await db.byId('invoice', recordIds);
  const notes = await db.byId('note', recordIds);
  return conflicts.map(conflict => ({
    ...conflict,
    lost: JSON.parse(conflict.lost),
    patient: patients[conflict.patientId] ?? null,
    invoice: invoices[conflict.recordId] ?? null,
    hasNote: conflict.recordId in notes,
  }));
}

export const resolveConflict = (tx, id) =>
  tx.save('conflict', { id, resolved: true });

/** Puts back the alerts or the consent that a conflict dropped. */
export async function restoreToPatient(tx, id) {
  const { kind, patientId, lost: text } = await resolveConflict(tx, id);
  const lost = JSON.parse(text);
  const fields =
    kind === 'alerts'
      ? restoreAlerts(await tx.get('patient', patientId), lost)
      : lost;
  await tx.save('patient', { ...fields, id: patientId });
}
