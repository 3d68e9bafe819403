import { formatInvoiceNumber } from '@footround/domain/invoices/numbers';
import { useState } from 'react';
import {
  Button,
  FormField,
  NumberField,
  Screen,
  SectionCard,
} from '../../components/common/index.js';
import IdentityFields from '../../components/practice/IdentityFields.jsx';
import InvoicingFields from '../../components/practice/InvoicingFields.jsx';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { usePractice } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { useToast } from '../../hooks/useToast.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { savePractice } from '../../store/practice/practice.js';
import BankSection from './components/BankSection.jsx';
import ContactSection from './components/ContactSection.jsx';
import VatSection from './components/VatSection.jsx';
import { editedFields, practiceDetailsForm } from './practiceDetailsForm.js';

const skipQuestion = ({ invoicePrefix, nextInvoiceSeq }) => ({
  title: `Skip ahead to ${formatInvoiceNumber(invoicePrefix, nextInvoiceSeq)}?`,
  body: 'Invoice numbers only go up, so this can’t be undone.',
  confirmLabel: 'Skip ahead and save',
});

export default function PracticeDetailsScreen({ navigation }) {
  const runtime = useRuntime();
  const sheets = useSheets();
  const toast = useToast();
  const practice = usePractice();
  const [opened] = useState(practice);
  const [schema] = useState(() => practiceDetailsForm(opened.nextInvoiceSeq));
  const form = useZodForm(schema, opened);
  const { control } = form;
  const allowLeave = useLeaveGuard(form.formState.isDirty);

  const save = useTask(async values => {
    const skips = values.nextInvoiceSeq > practice.nextInvoiceSeq;
    if (skips && !(await sheets.confirm(skipQuestion(values)))) {
      return;
    }
    await runtime.store.act(savePractice, editedFields(values, opened));
    toast.success('Practice details saved');
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title="Practice details"
      footer={
        <Button
          label="Save"
          busy={save.busy}
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      <SectionCard title="Your practice" icon="medical-bag">
        <IdentityFields control={control} />
      </SectionCard>
      <ContactSection control={control} />
      <BankSection control={control} />
      <SectionCard title="Invoices" icon="receipt-text-outline">
        <InvoicingFields
          control={control}
          currencyFixed={practice.currencyFixed}
        />
        <FormField
          control={control}
          name="nextInvoiceSeq"
          as={NumberField}
          label="Next invoice number"
          hint="Coming from paper? Carry on from your last number. It can only go up."
        />
      </SectionCard>
      <VatSection form={form} />
    </Screen>
  );
}
