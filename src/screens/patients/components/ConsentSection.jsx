import { consentOf } from '@footround/domain/patients/consent';
import { useWatch } from 'react-hook-form';
import {
  Column,
  Divider,
  FormField,
  SectionCard,
  SwitchRow,
} from '../../../components/common/index.js';
import ConsentFields from '../../../components/patients/ConsentFields.jsx';
import {
  CONSENT_WORDS,
  describeConsent,
} from '../../../components/patients/consentForm.js';

function ConsentSwitch({ control, setValue, opened, kind }) {
  const { title, meaning, without } = CONSENT_WORDS[kind];
  const standing = consentOf(opened, kind);
  const given = useWatch({ control, name: `${kind}.given` });
  const changed = given !== standing.given;
  const effect = given ? `They agree ${meaning}.` : without;
  return (
    <Column role="group">
      <FormField
        control={control}
        name={`${kind}.given`}
        as={SwitchRow}
        label={title}
        hint={changed || !standing.at ? effect : describeConsent(standing)}
        // A name field that has gone from sight must not hold up the save.
        onChange={() => setValue(`${kind}.byOther`, false)}
      />
      {changed && (
        <ConsentFields control={control} name={kind} standing={standing} />
      )}
    </Column>
  );
}

export default function ConsentSection(form) {
  return (
    <SectionCard title="Consent" icon="clipboard-check-outline" tone="good">
      <ConsentSwitch kind="treatment" {...form} />
      <Divider />
      <ConsentSwitch kind="messaging" {...form} />
    </SectionCard>
  );
}
