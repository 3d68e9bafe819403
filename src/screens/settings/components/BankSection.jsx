import { FormField, SectionCard } from '../../../components/common/index.js';

export default function BankSection({ control }) {
  return (
    <SectionCard
      title="Bank details"
      icon="bank-outline"
      hint="Shown with each unpaid invoice, for paying by transfer."
    >
      <FormField
        control={control}
        name="bankAccountName"
        label="Name on the account"
        kind="name"
        optional
      />
      <FormField
        control={control}
        name="bankSortCode"
        label="Sort code"
        kind="digits"
        optional
      />
      <FormField
        control={control}
        name="bankAccountNumber"
        label="Account number"
        kind="digits"
        optional
      />
      <FormField
        control={control}
        name="bankIban"
        label="IBAN"
        kind="capitals"
        optional
      />
    </SectionCard>
  );
}
