import { localDay } from '@footround/domain/days';
import { groupByDistrict } from '@footround/domain/workflow/districts';
import { defineQuery } from '../defineQuery.js';
import { TASK_TYPES, unbookedRecalls } from './taskItems.js';

/**
 * Up to `limit` patients who are due back `today`, or have `lapsed`, in
 * `districts`, and whether there are `more`. Unlike To do, it keeps those who
 * have been messaged (`messagedAt`) or put off (`putOffUntil`).
 */
export const dueBack = defineQuery(
  TASK_TYPES,
  async (db, { today, lapsed, limit }) => {
    const [recalls, params] = unbookedRecalls(today, { lapsed });
    const rows = await db.rows(
      `SELECT visitId AS id, due.patientId, seenAt, dueAt, weeks,
         iif(until > ?, until, NULL) AS putOffUntil,
         (SELECT json_extract(data, '$.title') FROM recommendations
          WHERE id = due.recommendationId AND recommendedWeeks < recallWeeks) AS reason,
         (SELECT max(sentAt) FROM messages
          WHERE patientId = due.patientId AND sentAt > seenAt
            AND template = 'dueBack' AND notSentAt IS NULL) AS messagedAt
       FROM (SELECT * FROM ${recalls}) AS due
       LEFT JOIN snoozes ON snoozes.id = 'dueBack:' || visitId
       WHERE snoozes.id IS NULL OR until IS NOT NULL
       ORDER BY dueAt DESC LIMIT ?`,
      [today, ...params, limit + 1],
    );
    const page = rows.slice(0, limit);
    const patients = await db.byId(
      'patient',
      page.map(row => row.patientId),
    );
    const items = page.map(({ dueAt, ...row }) => ({
      ...row,
      dueOn: localDay(dueAt),
      patient: patients[row.patientId],
    }));
    return { districts: groupByDistrict(items), more: rows.length > limit };
  },
);
