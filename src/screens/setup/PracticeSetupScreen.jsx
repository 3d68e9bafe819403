import {
  Button,
  Screen,
  SectionCard,
  Text,
} from '../../components/common/index.js';
import IdentityFields from '../../components/practice/IdentityFields.jsx';
import InvoicingFields from '../../components/practice/InvoicingFields.jsx';
import SignOutButton from '../../components/practice/SignOutButton.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { setUpPractice } from '../../store/practice/practice.js';
import StarterCatalogue from './components/StarterCatalogue.jsx';
import { SETUP_DEFAULTS, setupForm, toSetup } from './setupForm.js';

export default function PracticeSetupScreen() {
  const { account } = useSession();
  const { control, handleSubmit } = useZodForm(setupForm, SETUP_DEFAULTS);
  const setUp = useAction(setUpPractice);

  return (
    <Screen
      title="Practice Setup"
      subtitle={account.email}
      actions={<SignOutButton />}
      footer={
        <Button
          label="Save and start"
          busy={setUp.busy}
          onPress={handleSubmit(values => setUp.run(toSetup(values)))}
        />
      }
    >
      <Text color="secondary">
        Two names are all you need to start. The rest can be changed later, in
        Settings.
      </Text>
      <SectionCard title="Your practice" icon="medical-bag">
        <IdentityFields control={control} />
      </SectionCard>
      <SectionCard title="Invoices" icon="receipt-text-outline">
        <InvoicingFields control={control} />
      </SectionCard>
      <StarterCatalogue control={control} />
    </Screen>
  );
}
