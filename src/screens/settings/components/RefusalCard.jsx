import { useNavigation } from '@react-navigation/native';
import { Text } from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { describeRefusal } from '../refusalWords.js';
import ProblemCard from './ProblemCard.jsx';

export default function RefusalCard({ write }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const sheets = useSheets();
  const { title, subject, reason, route, loss } = describeRefusal(
    write,
    useMoney().currency,
  );

  const resend = useTask(() => runtime.store.sync.resend(write));
  const discard = useTask(async () => {
    const sure = await sheets.confirm({
      title: 'Discard this change?',
      body: loss,
      confirmLabel: 'Discard it',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (sure) {
      await runtime.store.sync.discard(write);
    }
  });

  return (
    <ProblemCard
      tone="danger"
      title={title}
      subject={subject}
      actions={[
        route && {
          label: 'Open',
          onPress: () => navigation.navigate(...route),
        },
        { label: 'Send again', onPress: resend.run },
        { label: 'Discard', variant: 'danger', onPress: discard.run },
      ]}
    >
      <Text>{reason}</Text>
    </ProblemCard>
  );
}
