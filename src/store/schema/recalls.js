// An index of when each patient falls due. That depends on three tables, so
// triggers keep it in step with every write, the user's or the server's.
import { DAY_MS } from '@footround/domain/days';
import { USUAL_RECALL_WEEKS } from '@footround/domain/patients/likely';
import { OPEN_STATUSES } from '@footround/domain/recommendations/status';

const SEEN = "IN ('in_progress', 'completed')";

const findLastVisit = patientId => `
  INSERT INTO recalls (patientId) VALUES (${patientId}) ON CONFLICT DO NOTHING;
  UPDATE recalls SET (visitId, seenAt) = (
    SELECT id, start FROM appointments
    WHERE patientId = ${patientId} AND status ${SEEN}
    ORDER BY start DESC LIMIT 1
  ) WHERE patientId = ${patientId};`;

const findRecommendation = patientId => `
  INSERT INTO recalls (patientId, recommendationId, recommendedWeeks)
  SELECT ${patientId}, id, min(frequencyWeeks) FROM recommendations
  WHERE patientId = ${patientId}
    AND status IN (${OPEN_STATUSES.map(status => `'${status}'`)})
  ON CONFLICT DO UPDATE SET recommendationId = excluded.recommendationId,
    recommendedWeeks = excluded.recommendedWeeks;`;

const COPY_INTERVAL = `
  INSERT INTO recalls (patientId, recallWeeks)
  VALUES (new.id, iif(new.archived, NULL, coalesce(
    json_extract(new.data, '$.recallWeeks'), ${USUAL_RECALL_WEEKS})))
  ON CONFLICT DO UPDATE SET recallWeeks = excluded.recallWeeks;`;

const trigger = (name, event, body) =>
  `CREATE TRIGGER recall_${name} AFTER ${event} BEGIN ${body} END`;

export default [
  // `dueAt` is in milliseconds, and null for someone deleted or never seen.
  `CREATE TABLE recalls (
    patientId TEXT PRIMARY KEY,
    visitId TEXT,
    seenAt TEXT,
    recallWeeks INTEGER,
    recommendationId TEXT,
    recommendedWeeks INTEGER,
    weeks AS (min(recallWeeks, coalesce(recommendedWeeks, recallWeeks))) STORED,
    dueAt AS (unixepoch(seenAt) * 1000 + weeks * ${7 * DAY_MS}) STORED
  ) WITHOUT ROWID`,
  'CREATE INDEX recalls_by_due ON recalls (dueAt, visitId)',

  trigger(
    'visit_added',
    `INSERT ON appointments WHEN new.status ${SEEN}`,
    `INSERT INTO recalls (patientId, visitId, seenAt)
     VALUES (new.patientId, new.id, new.start)
     ON CONFLICT DO UPDATE SET visitId = excluded.visitId, seenAt = excluded.seenAt
     WHERE excluded.seenAt > coalesce(seenAt, '');`,
  ),
  trigger(
    'visit_changed',
    `UPDATE ON appointments WHEN old.status ${SEEN} OR new.status ${SEEN}`,
    findLastVisit('new.patientId'),
  ),
  trigger(
    'visit_erased',
    `DELETE ON appointments
     WHEN old.id = (SELECT visitId FROM recalls WHERE patientId = old.patientId)`,
    findLastVisit('old.patientId'),
  ),

  trigger(
    'advice_added',
    'INSERT ON recommendations WHEN new.frequencyWeeks IS NOT NULL',
    findRecommendation('new.patientId'),
  ),
  trigger(
    'advice_changed',
    'UPDATE ON recommendations',
    findRecommendation('new.patientId'),
  ),
  trigger(
    'advice_erased',
    `DELETE ON recommendations WHEN old.id =
       (SELECT recommendationId FROM recalls WHERE patientId = old.patientId)`,
    findRecommendation('old.patientId'),
  ),

  trigger('patient_added', 'INSERT ON patients', COPY_INTERVAL),
  trigger('patient_changed', 'UPDATE ON patients', COPY_INTERVAL),
  trigger(
    'patient_erased',
    'DELETE ON patients',
    'DELETE FROM recalls WHERE patientId = old.id;',
  ),
];
