import { SectionCard, Text } from '../../../components/common/index.js';

export default function ImportAdvice() {
  return (
    <>
      <SectionCard title="Save your list as CSV" icon="file-table-outline">
        <Text color="secondary">
          Give it a row of headings, then a row for each patient with their
          name, date of birth, address and postcode.
        </Text>
        <Text color="secondary">
          Phone, e-mail, GP, alerts, medical history, medication and carer are
          read too, if you have them.
        </Text>
      </SectionCard>
      <SectionCard title="Check, then add" icon="playlist-check">
        <Text color="secondary">
          You see how the file was read before anyone is added. Nobody is added
          twice, and consent is never assumed.
        </Text>
      </SectionCard>
    </>
  );
}
