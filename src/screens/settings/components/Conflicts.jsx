import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { SectionTitle, Text } from '../../../components/common/index.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';
import {
  resolveConflict,
  restoreToPatient,
} from '../../../store/practice/conflicts.js';
import { describeConflict } from '../conflictWords.js';
import ProblemCard from './ProblemCard.jsx';

/**
 * Key it by the number of conflicts. As one is settled the next moves up under
 * the thumb, and a double tap must not answer that too.
 */
export default function Conflicts({ conflicts, catalogue }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { currency } = useMoney();
  const ready = useAfterDoubleTap();
  const settle = useTask((action, id) => runtime.store.act(action, id));

  function toCard(conflict) {
    const { id, patient } = conflict;
    const { title, body, open, restore, dismiss } = describeConflict(conflict, {
      currency,
      catalogue,
    });
    return (
      <ProblemCard
        key={id}
        tone="warning"
        title={title}
        subject={patient && fullName(patient)}
        actions={[
          restore && {
            label: restore,
            ready,
            onPress: () => settle.run(restoreToPatient, id),
          },
          dismiss && {
            label: dismiss,
            variant: restore ? 'secondary' : 'quiet',
            ready,
            onPress: () => settle.run(resolveConflict, id),
          },
          {
            label: open.label,
            variant: restore ? 'quiet' : 'secondary',
            onPress: () => navigation.navigate(...open.route),
          },
        ]}
      >
        <Text selectable>{body}</Text>
      </ProblemCard>
    );
  }

  return (
    conflicts.length > 0 && (
      <>
        <SectionTitle title="For you to check" />
        {conflicts.map(toCard)}
      </>
    )
  );
}
