import { FormField, SectionCard } from '../../../components/common/index.js';

export default function ContactSection({ control }) {
  return (
    <SectionCard
      title="Contact"
      icon="card-account-mail-outline"
      hint="Printed on the invoices that you issue from now on."
    >
      <FormField
        control={control}
        name="address"
        label="Practice address"
        autoCapitalize="words"
        multiline
        optional
      />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        optional
      />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        optional
      />
    </SectionCard>
  );
}
