import { restoreAlerts } from '@footround/domain/patients/restoreAlerts';
import { defineQuery } from '../defineQuery.js';

export const openConflictCount = defineQuery(['conflict'], async db => {
  const [{ count }] = await db.rows(
    'SELECT count(*) AS count FROM conflicts WHERE resolved = 0',
  );
  return count;
});

/** Open conflicts, each with `lost` parsed, its `patient`, and its `invoice` if it has one. */
export async function openConflicts(db, limit) {
  const conflicts = await db.records(
    'SELECT data FROM conflicts WHERE resolved = 0 ORDER BY recordId LIMIT ?',
    [limit],
  );
  const patients = await db.byId(
    'patient',
    conflicts.map(each => each.patientId),
  );
  const invoices = await db.byId(
    'invoice',
    conflicts.map(each => each.recordId),
  );
  return conflicts.map(conflict => ({
    ...conflict,
    lost: JSON.parse(conflict.lost),
    patient: patients[conflict.patientId] ?? null,
    invoice: invoices[conflict.recordId] ?? null,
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
