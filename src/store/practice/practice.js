/** Lays the fields over the practitioner's record. */
export const savePractice = (tx, fields) =>
  tx.save('practitioner', { ...fields, id: tx.practitionerId });

export async function setUpPractice(tx, { practice, treatments }) {
  await savePractice(tx, practice);
  await tx.saveAll('treatment', treatments);
}
