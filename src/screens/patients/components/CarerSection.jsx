import { hasCarer } from '@footround/domain/patients/contacts';
import { useState } from 'react';
import {
  Button,
  FormField,
  SectionCard,
  SwitchRow,
} from '../../../components/common/index.js';

export default function CarerSection({ control, opened }) {
  const [shown, setShown] = useState(hasCarer(opened));
  return (
    <SectionCard
      title="Carer or relative"
      icon="account-heart-outline"
      hint="Someone you can call, who may also get the messages or the invoices."
    >
      {shown ? (
        <>
          <FormField
            control={control}
            name="carerName"
            label="Carer’s name"
            kind="name"
            autoComplete="off"
          />
          <FormField
            control={control}
            name="carerPhone"
            label="Carer’s phone"
            kind="phone"
            autoComplete="off"
            optional
          />
          <FormField
            control={control}
            name="carerEmail"
            label="Carer’s e-mail"
            kind="email"
            autoComplete="off"
            optional
          />
          <FormField
            control={control}
            name="carerGetsMessages"
            as={SwitchRow}
            label="Gets the messages"
            hint="Reminders and advice go to them."
          />
          <FormField
            control={control}
            name="carerGetsInvoices"
            as={SwitchRow}
            label="Gets the invoices"
            hint="New invoices are addressed to them."
          />
        </>
      ) : (
        <Button
          label="Add a carer or relative"
          icon="plus"
          variant="secondary"
          compact
          onPress={() => setShown(true)}
        />
      )}
    </SectionCard>
  );
}
