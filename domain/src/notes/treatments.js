/** The app records a treatment by its id; another client may use its code or name. */
export const findTreatment = (catalogue, done) =>
  catalogue.find(each => each.id === done) ??
  catalogue.find(each => [each.code, each.name].includes(done));

/** A note's treatments by name: as signed, or else as the catalogue has them. */
export const treatmentNamesOf = (note, catalogue) =>
  note.treatmentNames ??
  (note.treatmentsDone ?? []).map(
    done => findTreatment(catalogue, done)?.name ?? done,
  );
