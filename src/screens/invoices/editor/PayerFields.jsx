import {
  Card,
  FormField,
  SwitchRow,
} from '../../../components/common/index.js';

export default function PayerFields({ form: { control, watch } }) {
  return (
    <Card>
      <FormField
        control={control}
        name="otherPayer"
        as={SwitchRow}
        label="Someone else pays"
        hint="A relative, carer or care home"
      />
      {watch('otherPayer') && (
        <>
          <FormField
            control={control}
            name="billTo.name"
            label="Payer’s name"
            kind="name"
          />
          <FormField
            control={control}
            name="billTo.address"
            label="Payer’s address"
            kind="name"
            optional
            multiline
          />
          <FormField
            control={control}
            name="billTo.postcode"
            label="Payer’s postcode"
            kind="capitals"
            optional
          />
        </>
      )}
    </Card>
  );
}
