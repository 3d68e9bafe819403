import { dequal } from 'dequal';
import { describeProblem } from '../fields.js';
import { LIMITS } from '../limits.js';
import { parentsOf, RECORD_TYPES } from '../records/types.js';
import { RuleError } from '../RuleError.js';
import { bringBack } from './derive.js';
import { holdsWrite } from './results.js';
import { ruleFor } from './rules/index.js';
import { pastStamps, stampAfter, standingOf } from './standing.js';

const isImmutable = (type, data) =>
  Boolean(data) &&
  ['note', 'invoice', 'payment'].includes(type) &&
  data.status !== 'draft';

/** The write laid over the stored data, checked, with owned fields untouched. */
function readIncoming({ type, id, data }, current, { practitionerId }) {
  const { schema, owned, namesPractitioner } = RECORD_TYPES[type];
  const parsed = schema.safeParse({ ...current, ...data });
  if (parsed.error) {
    throw new RuleError('invalid', describeProblem(parsed.error));
  }
  // A conflict holds part of a record that already passed this check.
  if (
    type !== 'conflict' &&
    JSON.stringify(parsed.data).length > LIMITS.recordChars
  ) {
    throw new RuleError(
      'too_large',
      `This ${type} is over ${LIMITS.recordChars} characters. Shorten it.`,
    );
  }
  return {
    id,
    ...(namesPractitioner && { practitionerId }),
    ...owned,
    ...current,
    ...parsed.data,
  };
}

// A pull can deliver `current` before its `parent`, which the server has already
// validated. The patient is always required, because the merge rules read it.
const canArriveLater = (parent, current) =>
  parent.type !== 'patient' && current?.[parent.field] === parent.id;

function checkParents(incoming, { write, current, set, context }) {
  for (const parent of parentsOf(write.type, incoming)) {
    const parentData = set.data(parent.type, parent.id);
    if (!parentData && context.onPhone && canArriveLater(parent, current)) {
      continue;
    }
    if (!parentData) {
      throw new RuleError(
        'missing_parent',
        `${parent.field}: No such ${parent.type} in this practice`,
      );
    }
    if (
      parent.type === 'appointment' &&
      parentData.patientId !== incoming.patientId
    ) {
      throw new RuleError(
        'invalid',
        'patientId: That visit is for another patient',
      );
    }
  }
}

function decideRemoval({ write, stored, current, repeat, newer, sawStored }) {
  const refusal = new RuleError(
    'not_removable',
    `This ${write.type} is part of the record and cannot be removed`,
  );
  if (!RECORD_TYPES[write.type].removable) {
    throw refusal;
  }
  if (isImmutable(write.type, current)) {
    // A phone may have discarded its draft before it heard of the lock.
    if (write.origin) {
      return current;
    }
    throw refusal;
  }
  const namesStored = !write.origin && write.updatedAt === stored?.updatedAt;
  return (newer && sawStored) || (namesStored && !repeat) ? undefined : current;
}

function decideEdit(merge) {
  const { write, stored, current, context } = merge;
  const incoming = readIncoming(write, current, context);
  // Only a draft is ever discarded, and text that the discard never saw stays.
  const revives =
    merge.newer ||
    merge.concurrent ||
    (!merge.repeat && isImmutable(write.type, incoming));
  if (stored?.deleted && !revives) {
    return { incoming };
  }
  checkParents(incoming, merge);
  const rule = ruleFor(write.type);
  const kept = rule({ incoming, ...merge, newer: merge.newer || !current });
  return { incoming, kept };
}

// New work for a patient whom another phone deleted means they are still seen.
function bringsPatientBack({ write, current, reupload, set }, kept) {
  if (current || reupload || !['note', 'invoice'].includes(write.type)) {
    return false;
  }
  const patient = set.original('patient', kept.patientId);
  return (
    patient?.data?.archived &&
    (!write.origin || write.origin.device !== patient.meta?.device)
  );
}

/**
 * Merges one write into the working set, or throws a RuleError and leaves the
 * set as it was. Gives the write's `status`, and the `versions` that
 * lost or were replaced.
 */
export function applyWrite(write, set, context, hooks) {
  const { type, id } = write;
  const stored = set.record(type, id);
  const current = set.data(type, id);
  const standing = standingOf(write, stored, context);
  // V8 is many times slower to add keys to an object that opens with a spread.
  const merge = { write, stored, current, set, context, ...standing, ...hooks };
  const { incoming, kept } = write.deleted
    ? { kept: decideRemoval(merge) }
    : decideEdit(merge);

  const changed = !stored || !dequal(kept, current);
  const accepted =
    (changed && !isImmutable(type, current)) ||
    holdsWrite(type, kept, incoming);
  const versions = [];
  if (current && changed) {
    versions.push({ ...stored, outcome: 'replaced' });
  }
  if (incoming && !accepted && !standing.repeat) {
    const updatedAt = write.updatedAt;
    versions.push({ type, id, updatedAt, data: incoming, outcome: 'lost' });
  }

  // Saving the same values later is still the last write.
  if (changed || (accepted && standing.newer && !isImmutable(type, kept))) {
    // A superseded write's timestamp, or the stored one plus 1 ms, could identify
    // a different version after a restore.
    const usesCurrentTime =
      write.origin && (!accepted || standing.stamp <= stored?.updatedAt);
    const updatedAt = stampAfter(
      stored,
      usesCurrentTime ? context.now : Date.parse(standing.stamp),
    );
    set.put({
      type,
      id,
      updatedAt,
      data: type === 'patient' ? { ...kept, updatedAt } : kept,
      deleted: !kept,
      meta: {
        ...standing.meta,
        device: standing.device,
        past: pastStamps(stored),
      },
    });
  } else {
    set.put({ ...stored, meta: standing.meta });
  }

  if (kept && !context.onPhone && bringsPatientBack(merge, kept)) {
    bringBack(set, kept.patientId);
  }
  return { status: accepted ? 'applied' : 'superseded', versions };
}
