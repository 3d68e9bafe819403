// A patient's alerts as a form holds them, for their sheet and the patient form.
import { toInstant } from '@footround/domain/days';
import * as field from '@footround/domain/fields';
import { LIMITS } from '@footround/domain/limits';
import { alertsAsked, alertsOf } from '@footround/domain/patients/alerts';
import { z } from 'zod';

const chosenAlert = z
  .object({ alert: z.string(), detail: field.text(LIMITS.address).trim() })
  .refine(({ alert, detail }) => alert !== 'other' || detail, {
    path: ['detail'],
    message: 'Say what the alert is',
  });

export const alertsShape = {
  alerts: z.object({ asked: z.boolean(), chosen: z.array(chosenAlert) }),
  footRisk: z.string().nullable(),
};

export const alertsValues = patient => ({
  alerts: {
    asked: alertsAsked(patient),
    chosen: alertsOf(patient).map(({ alert, detail }) => ({ alert, detail })),
  },
  footRisk: patient.footRisk,
});

const alertFields = ({ asked, chosen }, now) => ({
  alerts: chosen.map(({ alert }) => alert),
  alertDetails: Object.fromEntries(
    chosen.filter(each => each.detail).map(each => [each.alert, each.detail]),
  ),
  alertsAskedAt: asked ? toInstant(now) : null,
});

/** The patient's fields for what differs from the patient as the form `opened`. */
export function alertsChanges({ alerts, footRisk }, opened, now) {
  const same =
    JSON.stringify(alerts) === JSON.stringify(alertsValues(opened).alerts);
  return {
    ...(!same && { ...alertFields(alerts, now), seenAlerts: opened.alerts }),
    ...(footRisk !== opened.footRisk && { footRisk }),
  };
}
