import { recordId } from '../fields.js';
import { invoice as invoiceSchema } from '../records/billing.js';
import { parentsOf } from '../records/types.js';

// A write's data is not checked until it is merged, so look up only what could
// be stored.
const isSearchable = (field, value) =>
  Boolean(value) &&
  (field === 'number' ? invoiceSchema.shape.number : recordId).safeParse(value)
    .success;

function createLoader(find) {
  const found = new Map();
  const asked = new Set();

  async function load(type, field, values) {
    const fresh = [...new Set(values)].filter(
      value =>
        isSearchable(field, value) && !asked.has(`${type}.${field}=${value}`),
    );
    fresh.forEach(value => asked.add(`${type}.${field}=${value}`));
    for (const record of fresh.length ? await find(type, field, fresh) : []) {
      found.set(`${type}/${record.id}`, record);
    }
  }

  return { load, found };
}

/**
 * Reads every stored record that merging these writes may look at or change.
 * `find(type, field, values)` resolves to the records whose field is among the
 * values, removed ones too where the field is `id`. The other fields asked for
 * are an appointment's `patientId`, a payment's `invoiceId`, and an invoice's
 * `patientId`, `appointmentId` and `number`.
 */
export async function loadRelated(writes, find, practitionerId) {
  const { load, found } = createLoader(find);
  const ofType = type => writes.filter(write => write.type === type);
  const idsOf = type => ofType(type).map(write => write.id);
  const versionsOf = ({ type, id, data }) =>
    [data, found.get(`${type}/${id}`)?.data].filter(Boolean);
  const valuesOf = (type, field) =>
    ofType(type).flatMap(write => versionsOf(write).map(data => data[field]));

  async function loadEach(references) {
    for (const type of new Set(references.map(each => each.type))) {
      const ids = references.filter(each => each.type === type);
      await load(
        type,
        'id',
        ids.map(each => each.id),
      );
    }
  }

  const parents = () =>
    writes.flatMap(write =>
      versionsOf(write).flatMap(data => parentsOf(write.type, data)),
    );
  await loadEach([...writes, ...parents()]);
  // A write may omit a parent that its stored version names.
  await loadEach(parents());

  if (ofType('invoice').length || ofType('payment').length) {
    await load('practitioner', 'id', [practitionerId]);
  }
  await load('invoice', 'number', valuesOf('invoice', 'number'));

  const paidInvoiceIds = valuesOf('payment', 'invoiceId').filter(id =>
    isSearchable('id', id),
  );
  await load('payment', 'invoiceId', [...idsOf('invoice'), ...paidInvoiceIds]);
  await load(
    'patient',
    'id',
    paidInvoiceIds.map(id => found.get(`invoice/${id}`)?.data?.patientId),
  );

  const visitIds = [
    ...idsOf('appointment'),
    ...idsOf('note'),
    ...valuesOf('invoice', 'appointmentId'),
  ];
  await load('appointment', 'id', visitIds);
  await load('note', 'id', visitIds);
  await load('invoice', 'appointmentId', visitIds);

  const leavingIds = ofType('patient')
    .filter(write => write.data?.archived)
    .map(write => write.id);
  // Another phone's copy of the same void invoice is among its patient's.
  const correctedIds = ofType('invoice')
    .filter(({ data }) => data?.correctsId && !data.appointmentId)
    .map(({ data }) => data.patientId);
  await load('invoice', 'patientId', [...leavingIds, ...correctedIds]);
  await load('appointment', 'patientId', leavingIds);

  return [...found.values()];
}
