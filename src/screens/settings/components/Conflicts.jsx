import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionTitle, Text } from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';
import {
  resolveConflict,
  restoreToPatient,
} from '../../../store/practice/conflicts.js';
import { DOUBLE_TAP_MS } from '../../../styles/theme.js';
import { describeConflict } from '../conflictWords.js';
import ProblemCard from './ProblemCard.jsx';

export default function Conflicts({ conflicts, catalogue }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { currency } = useMoney();
  const settledAt = useRef(0);

  // The next card moves up under the thumb, and a double tap must not answer it.
  const settle = useTask(async (action, id) => {
    if (Math.abs(Date.now() - settledAt.current) > DOUBLE_TAP_MS) {
      await runtime.store.act(action, id);
      settledAt.current = Date.now();
    }
  });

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
            onPress: () => settle.run(restoreToPatient, id),
          },
          dismiss && {
            label: dismiss,
            onPress: () => settle.run(resolveConflict, id),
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

  return (
    conflicts.length > 0 && (
      <>
        <SectionTitle title="Changed on two devices" />
        {conflicts.map(toCard)}
      </>
    )
  );
}
