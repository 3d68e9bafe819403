import {
  ALERT_LABELS,
  alertLabel,
  FOOT_RISKS,
} from '@footround/domain/patients/alerts';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceChips, FormField, TextField } from '../common/index.js';

const NONE = null;
const RISK_OPTIONS = [
  { value: null, label: 'Not set' },
  ...FOOT_RISKS.map(({ value, label }) => ({ value, label })),
];
const DETAIL_LABELS = new Map([
  ['diabetes', 'Type of diabetes and treatment'],
  ['anticoagulants', 'Which anticoagulant'],
  ['allergies', 'Allergic to'],
  ['circulation', 'Which circulation issue'],
  ['other', 'Other alert'],
]);

/** The medical alerts, each with its detail, and the foot risk, in a form. */
export default function AlertsFields({ control }) {
  const { field, fieldState } = useController({ control, name: 'alerts' });
  const { asked, chosen } = field.value;
  // Remembered, so that a chip tapped off by mistake comes back with its detail.
  const [dropped, setDropped] = useState([]);
  const details = new Map([
    ...dropped,
    ...chosen.map(each => [each.alert, each.detail]),
  ]);
  const offered = new Set([...ALERT_LABELS.keys(), ...details.keys()]);

  function choose(values) {
    const alerts =
      values[values.length - 1] === NONE
        ? []
        : values.filter(value => value !== NONE);
    setDropped([...details]);
    field.onChange({
      asked: values.length > 0,
      chosen: alerts.map(alert => ({
        alert,
        detail: details.get(alert) ?? '',
      })),
    });
  }

  const describe = (alert, detail) =>
    field.onChange({
      asked,
      chosen: chosen.map(each =>
        each.alert === alert ? { alert, detail } : each,
      ),
    });

  return (
    <>
      <ChoiceChips
        ref={field.ref}
        aria-label="Medical alerts"
        multiple
        options={[
          { value: NONE, label: 'None' },
          ...[...offered].map(value => ({ value, label: alertLabel(value) })),
        ]}
        value={
          asked && !chosen.length ? [NONE] : chosen.map(each => each.alert)
        }
        onChange={choose}
        hint={
          !asked && 'Not asked. Choose None if you asked and there are none.'
        }
      />
      {chosen.map(({ alert, detail }, index) => (
        <TextField
          key={alert}
          label={DETAIL_LABELS.get(alert) ?? `About ${alert}`}
          optional={alert !== 'other'}
          value={detail}
          error={fieldState.error?.chosen?.[index]?.detail?.message}
          onChange={typed => describe(alert, typed)}
        />
      ))}
      <FormField
        control={control}
        name="footRisk"
        as={ChoiceChips}
        label="Foot risk"
        options={RISK_OPTIONS}
      />
    </>
  );
}
