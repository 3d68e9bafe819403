import { toInstant, utcDay } from '../../days.js';
import { isUnpaid } from '../../invoices/balance.js';
import { containsDetail } from '../../patients/alerts.js';
import { consentsReplaced } from '../../patients/consent.js';
import { birthDateProblem, fullName } from '../../records/patient.js';
import { RuleError } from '../../RuleError.js';

function reportLosses(loser, winner, report) {
  const alerts = loser.alerts.filter(
    alert =>
      !winner.alerts.includes(alert) ||
      !containsDetail(
        String(winner.alertDetails[alert] ?? ''),
        loser.alertDetails[alert] ?? '',
      ),
  );
  if (alerts.length) {
    report('alerts', { alerts, alertDetails: loser.alertDetails });
  }
  for (const consent of ['consentTreatment', 'consentMessaging']) {
    if (loser[consent] !== winner[consent]) {
      report('consent', {
        [consent]: loser[consent],
        [`${consent}At`]: loser[`${consent}At`],
        [`${consent}By`]: loser[`${consent}By`],
      });
    }
  }
}

export function mergePatient(merge) {
  const { current, incoming, newer, set, context } = merge;
  // Checked on a change only, so that time alone never spoils a stored record.
  const problem =
    incoming.dob !== current?.dob &&
    birthDateProblem(incoming.dob, utcDay(context.now));
  if (problem) {
    throw new RuleError('invalid', `dob: ${problem}`);
  }

  const leaving = newer && incoming.archived && !current?.archived;
  if (
    leaving &&
    set.where('invoice', 'patientId', incoming.id).some(isUnpaid)
  ) {
    throw new RuleError(
      'unpaid_invoice',
      `${fullName(incoming)} has an unpaid invoice. Record its payment or void it before deleting them.`,
    );
  }

  const [winner, loser] = newer ? [incoming, current] : [current, incoming];
  if (current && merge.concurrent) {
    reportLosses(loser, winner, merge.report);
  }
  const archivedAt = winner.archivedAt ?? toInstant(context.now);
  return {
    ...winner,
    ...(current &&
      newer && { earlierConsents: consentsReplaced(current, incoming) }),
    archivedAt: winner.archived ? archivedAt : null,
  };
}
