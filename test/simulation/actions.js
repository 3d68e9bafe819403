// User operations, run through the app's store actions. Each receives
// `pick(table, condition)` to select a record, and a unique `marker` to write.
import { DAY_MS, MINUTE_MS, toInstant } from '@footround/domain/days';
import { newDraft } from '@footround/domain/invoices/drafting';
import { consentFields } from '@footround/domain/patients/consent';
import * as diary from '../../src/store/diary/actions.js';
import * as invoices from '../../src/store/invoices/invoiceActions.js';
import * as payments from '../../src/store/invoices/paymentActions.js';
import { logHandover, markNotSent } from '../../src/store/messages/log.js';
import * as notes from '../../src/store/notes/actions.js';
import * as wording from '../../src/store/notes/wording.js';
import {
  deletePatient,
  savePatient,
} from '../../src/store/patients/patients.js';
import * as conflicts from '../../src/store/practice/conflicts.js';
import { savePractice } from '../../src/store/practice/practice.js';
import * as recommendations from '../../src/store/recommendations/recommendations.js';
import { aPatient, aRecommendation } from '../builders.js';

const HOURS_PER_WEEK = 7 * 24;

const LISTED = ['patients', 'archived = 0'];
const BOOKED = ['appointments', "status = 'booked'"];
const STARTED = ['appointments', "status = 'in_progress'"];
const STANDING = ['invoices', "status IN ('issued', 'paid')"];

const slot = (tx, choice) =>
  toInstant(
    (Math.floor(tx.now() / DAY_MS) + 2) * DAY_MS + choice * 60 * MINUTE_MS,
  );

async function typeIntoNote(tx, { pick, marker }) {
  const { id } = await pick(...STARTED);
  const bases = (await tx.get('note', id)) ?? { subjective: '' };
  const subjective = `${bases.subjective} ${marker}`;
  const edits = { subjective, objective: 'O', assessment: 'A', plan: 'P' };
  return notes.saveDraft(tx, { id, edits, bases });
}

async function draftFor(tx, visit, { marker, choice }) {
  const lines = [{ description: marker, qty: 1, unitMinor: 3000 + choice }];
  const stored = await tx.get('invoice', visit.invoiceId);
  const practice = await tx.practice();
  const patient = await tx.get('patient', visit.patientId);
  return stored
    ? { ...stored, lines }
    : newDraft({ practice, patient, appointmentId: visit.id, lines });
}

export const ACTIONS = {
  editPractice: (tx, { marker }) =>
    savePractice(tx, { bankAccountName: marker }),
  async raiseInvoiceSequence(tx, { choice }) {
    const { nextInvoiceSeq } = await tx.practice();
    await savePractice(tx, { nextInvoiceSeq: nextInvoiceSeq + choice });
  },

  addPatient: (tx, { marker }) =>
    savePatient(
      tx,
      aPatient({ id: tx.newId(), lastName: marker, consentTreatment: true }),
    ),
  async addAlert(tx, { pick, marker }) {
    const { id, alerts } = await pick(...LISTED);
    await savePatient(tx, { id, alerts: [...alerts, marker] });
  },
  async editPatient(tx, { pick, marker }) {
    await savePatient(tx, { id: (await pick(...LISTED)).id, gpName: marker });
  },
  async toggleConsent(tx, { pick }) {
    const { id, consentMessaging } = await pick(...LISTED);
    const answer = {
      given: !consentMessaging,
      at: toInstant(tx.now()),
      by: null,
    };
    await savePatient(tx, { id, ...consentFields('messaging', answer) });
  },
  deletePatient: async (tx, { pick }) =>
    deletePatient(tx, (await pick(...LISTED)).id),

  async book(tx, { pick, choice }) {
    const { id: patientId } = await pick(...LISTED);
    await diary.bookVisit(tx, { patientId, start: slot(tx, choice) });
  },
  async bookSeries(tx, { pick, choice }) {
    const { id: patientId } = await pick(...LISTED);
    const starts = [0, 1, 2].map(week =>
      slot(tx, choice + week * HOURS_PER_WEEK),
    );
    await diary.bookVisits(tx, { patientId, starts });
  },
  async cancelSeries(tx, { pick, marker }) {
    const { id } = await pick(
      'appointments',
      "status = 'booked' AND seriesId IS NOT NULL",
    );
    await diary.cancelVisit(tx, { id, reason: marker, following: true });
  },
  markNoShow: async (tx, { pick }) =>
    diary.markNoShow(tx, (await pick(...BOOKED)).id),
  addTimeOff: (tx, { marker, choice }) =>
    diary.saveTimeOff(tx, {
      start: slot(tx, choice),
      end: slot(tx, choice + 1),
      reason: marker,
    }),
  removeTimeOff: async (tx, { pick }) =>
    diary.removeTimeOff(tx, (await pick('timeOffs')).id),
  async move(tx, { pick, choice }) {
    const { id } = await pick(...BOOKED);
    await diary.moveVisit(tx, { id, start: slot(tx, choice) });
  },
  async cancel(tx, { pick, marker }) {
    const { id } = await pick(...BOOKED);
    await diary.cancelVisit(tx, { id, reason: marker });
  },
  start: async (tx, { pick }) =>
    diary.startVisit(tx, (await pick(...BOOKED)).id),
  undoStart: async (tx, { pick }) =>
    diary.backToBooked(tx, (await pick(...STARTED)).id),

  writeNote: typeIntoNote,
  lockNote: async (tx, how) =>
    notes.lockNote(tx, (await typeIntoNote(tx, how)).id),
  async addAddendum(tx, { pick, marker }) {
    const { id: noteId } = await pick('notes', "status = 'locked'");
    await notes.addAddendum(tx, { noteId, text: marker });
  },
  addTemplate: (tx, { marker }) =>
    wording.saveNoteTemplate(tx, { name: marker, plan: marker }),
  removeTemplate: async (tx, { pick }) =>
    wording.removeNoteTemplate(tx, (await pick('noteTemplates')).id),

  async addRecommendation(tx, { pick, marker }) {
    const { id: patientId } = await pick(...LISTED);
    const fields = aRecommendation({ id: undefined, patientId, title: marker });
    await recommendations.saveRecommendation(tx, fields);
  },
  async acceptRecommendation(tx, { pick }) {
    const { id } = await pick('recommendations');
    await recommendations.moveRecommendation(tx, { id, status: 'accepted' });
  },

  async draftInvoice(tx, { pick, ...how }) {
    const visit = await pick('appointments');
    await invoices.saveDraft(tx, await draftFor(tx, visit, how));
  },
  discardInvoice: async (tx, { pick }) =>
    invoices.discardDraft(tx, (await pick('invoices', "status = 'draft'")).id),
  async issue(tx, { pick, ...how }) {
    const visit = await pick('appointments');
    await invoices.issueInvoice(tx, await draftFor(tx, visit, how));
  },
  async issueDraft(tx, { pick }) {
    await invoices.issueInvoice(tx, await pick('invoices', "status = 'draft'"));
  },
  async voidInvoice(tx, { pick, marker, choice }) {
    const { id: invoiceId } = await pick(...STANDING);
    const money = ['refund', 'mistake', 'moved'][choice % 3];
    await invoices.voidInvoice(tx, { invoiceId, reason: marker, money });
  },
  async pay(tx, { pick, choice }) {
    const { id: invoiceId, totalMinor } = await pick(...STANDING);
    const amountMinor = choice % 3 ? totalMinor : 1000;
    await payments.recordPayment(tx, {
      invoiceId,
      amountMinor,
      tender: 'cash',
    });
  },
  async reverse(tx, { pick, marker }) {
    const { id, amountMinor } = await pick('payments', 'amountMinor > 0');
    const refund = {
      paymentId: id,
      amountMinor,
      kind: 'refund',
      reason: marker,
    };
    await payments.reversePayment(tx, refund);
  },

  async message(tx, { pick, marker }) {
    await logHandover(tx, {
      id: tx.newId(),
      patientId: (await pick(...LISTED)).id,
      channel: 'sms',
      body: marker,
      sentAt: toInstant(tx.now()),
    });
  },
  markNotSent: async (tx, { pick }) => markNotSent(tx, await pick('messages')),

  async dismissConflict(tx, { pick }) {
    const { id } = await pick('conflicts', 'resolved = 0');
    await conflicts.resolveConflict(tx, id);
  },
  async restoreFromConflict(tx, { pick }) {
    const { id } = await pick(
      'conflicts',
      "resolved = 0 AND kind IN ('alerts', 'consent')",
    );
    await conflicts.restoreToPatient(tx, id);
  },
};
