import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { Text } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useMoney } from '../../../hooks/useMoney.js';
import {
  resolveConflict,
  restoreToPatient,
} from '../../../store/practice/conflicts.js';
import { describeConflict } from '../conflictWords.js';
import ProblemCard from './ProblemCard.jsx';

export default function ConflictCard({ conflict, catalogue }) {
  const navigation = useNavigation();
  const { currency } = useMoney();
  const { title, body, open, restore, dismiss } = describeConflict(conflict, {
    currency,
    catalogue,
  });
  const restoring = useAction(restoreToPatient);
  const resolving = useAction(resolveConflict);

  return (
    <ProblemCard
      tone="warning"
      title={title}
      subject={conflict.patient && fullName(conflict.patient)}
      actions={[
        restore && {
          label: restore,
          onPress: () => restoring.run(conflict.id),
        },
        dismiss && {
          label: dismiss,
          onPress: () => resolving.run(conflict.id),
        },
        {
          label: open.label,
          onPress: () => navigation.navigate(...open.route),
        },
      ]}
    >
      <Text selectable>{body}</Text>
    </ProblemCard>
  );
}
