import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ScrollBody } from '../../components/common/index.js';
import { useSession } from '../../hooks/useSession.js';
import { colors, radius, space } from '../../styles/theme.js';
import Brand from './components/Brand.jsx';
import CodeStep from './components/CodeStep.jsx';
import EmailStep from './components/EmailStep.jsx';
import NightBackdrop from './components/NightBackdrop.jsx';

export default function WelcomeScreen() {
  const { notice, lastEmail } = useSession();
  const [email, setEmail] = useState(lastEmail ?? '');
  const [codeSent, setCodeSent] = useState(false);

  return (
    <NightBackdrop>
      <ScrollBody>
        <Brand
          tagline={
            !codeSent && 'Visits, notes and invoices, done on the doorstep.'
          }
        />
        <Column gap="lg" style={styles.panel}>
          {codeSent ? (
            <CodeStep email={email} onBack={() => setCodeSent(false)} />
          ) : (
            <EmailStep
              email={email}
              notice={notice}
              onSent={address => {
                setEmail(address);
                setCodeSent(true);
              }}
            />
          )}
        </Column>
      </ScrollBody>
    </NightBackdrop>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.xl,
    paddingBottom: space.sm,
    borderRadius: radius.feature,
    backgroundColor: colors.page,
  },
});
