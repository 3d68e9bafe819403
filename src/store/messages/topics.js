import { localDay } from '@footround/domain/days';
import { topicsFor } from '@footround/domain/messages/topics';
import { defineQuery } from '../defineQuery.js';
import { lastAndNextVisit } from '../diary/visits.js';
import { openRecommendations } from '../recommendations/recommendations.js';

const MOST_INVOICES = 5;

// The "+" keeps SQLite on the patient's index and off that of every status.
const latestInvoices = (db, patientId, status, limit) =>
  db.records(
    `SELECT data FROM invoices WHERE patientId = ? AND +status = ?
     ORDER BY listedAt DESC, seq DESC LIMIT ?`,
    [patientId, status, limit],
  );

/** What there is to write about: one visit if it is named, or else all that is open. */
export const messageTopics = defineQuery(
  ['appointment', 'invoice', 'recommendation'],
  async (db, { patientId, appointmentId }) => {
    const today = localDay(db.now());
    if (appointmentId) {
      const appointment = await db.get('appointment', appointmentId);
      const invoice = await db.get('invoice', appointment?.invoiceId);
      const invoices = invoice ? [invoice] : [];
      return topicsFor({ patientId, appointment, invoices }, today);
    }
    const { last, next: appointment } = await lastAndNextVisit(db, patientId);
    const invoices = [
      ...(await latestInvoices(db, patientId, 'issued', MOST_INVOICES)),
      ...(await latestInvoices(db, patientId, 'paid', 1)),
    ];
    const recommendations = await openRecommendations(db, patientId);
    const dueBack = last && !appointment;
    return topicsFor(
      { patientId, appointment, invoices, recommendations, dueBack },
      today,
    );
  },
);
