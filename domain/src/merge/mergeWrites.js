import { toInstant } from '../days.js';
import { TYPE_NAMES } from '../records/types.js';
import { RuleError } from '../RuleError.js';
import { applyWrite } from './applyWrite.js';
import { revertCancellations } from './deletionCascade.js';
import { deriveFrom, resendDerived, settleDeletions } from './derive.js';
import { reportDoubles } from './doubles.js';
import { loadRelated } from './loadRelated.js';
import { settleNumbers } from './numbering.js';
import { rejection, withStoredCopy } from './results.js';
import { WorkingSet } from './WorkingSet.js';
import { readWrite } from './writes.js';

const parentsFirst = (a, b) =>
  TYPE_NAMES.indexOf(a.type) - TYPE_NAMES.indexOf(b.type) ||
  Date.parse(a.updatedAt) - Date.parse(b.updatedAt);

function addConflict(set, context, { type, id: recordId }, kind, lost) {
  const id = context.newId();
  const at = toInstant(context.now);
  const { patientId = recordId } = set.data(type, recordId);
  const data = { id, kind, patientId, recordId, at, resolved: false };
  set.put({
    type: 'conflict',
    id,
    updatedAt: at,
    data: { ...data, lost: JSON.stringify(lost) },
    meta: {},
  });
}

/** The merge itself: pure, given the stored records that it may look at. */
function mergeBatch(records, writes, context) {
  const set = new WorkingSet(records);
  const results = new Map();
  const versions = [];
  const claims = [];

  function attempt(write) {
    const { type, id } = write;
    try {
      const outcome = applyWrite(write, set, context, {
        report: (kind, lost) => addConflict(set, context, write, kind, lost),
        claimNumber: claim => claims.push({ ...claim, id }),
      });
      versions.push(...outcome.versions);
      results.set(write, { type, id, status: outcome.status });
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      results.set(write, rejection(write, error.code, error.message));
    }
  }

  function applyAll(group) {
    // Payments are parents of payments, so go round while that helps.
    for (let left = group, before = Infinity; left.length < before;) {
      left.forEach(attempt);
      before = left.length;
      left = left.filter(write => results.get(write).code === 'missing_parent');
    }
    settleNumbers(set, claims.splice(0), context, (id, number) =>
      addConflict(set, context, { type: 'invoice', id }, 'renumbered', {
        number,
      }),
    );
    const taken = group.filter(write => !results.get(write).code);
    deriveFrom(set, taken);
    if (!context.onPhone) {
      resendDerived(set, taken);
      settleDeletions(set, taken, context.now);
      reportDoubles(set, taken, (id, kind) =>
        addConflict(set, context, { type: 'invoice', id }, kind, {}),
      );
    }
  }

  // A deletion waits for the rest, which may settle the patient's invoice.
  const readable = writes.filter(write => !write.problem).sort(parentsFirst);
  const deletions = readable.filter(
    ({ type, id, data }) =>
      type === 'patient' && data?.archived && set.data(type, id),
  );
  applyAll(readable.filter(write => !deletions.includes(write)));
  applyAll(deletions);
  for (const { id } of deletions) {
    if (!set.data('patient', id).archived) {
      revertCancellations(set, readable, id, context);
    }
  }

  return {
    results: writes.map(write =>
      withStoredCopy(
        results.get(write) ?? rejection(write, 'invalid', write.problem),
        write,
        set,
      ),
    ),
    changes: set.changes(),
    versions,
  };
}

/**
 * Merges writes into one practice's records. The server, its stand-in and the
 * phone's own saves all go through here, inside a transaction of their own.
 *
 * `find` reads stored records (see loadRelated). `context` holds:
 * - `practitionerId`, `now` in milliseconds, and `newId()`;
 * - `device`: who is writing, for writes that carry no `origin`;
 * - `confirmInvoice(id)`: the server's fields for a newly numbered invoice;
 * - `fromGateway`: true where card payments are to be taken;
 * - `onPhone`: true for a phone's own saves.
 *
 * Resolves to `results` in the order sent, the `changes` to store, and the
 * `versions` that lost or were replaced.
 */
export async function mergeWrites(sent, find, context) {
  const writes = sent.map(readWrite);
  const readable = writes.filter(write => !write.problem);
  const records = await loadRelated(readable, find, context.practitionerId);
  return mergeBatch(records, writes, context);
}
