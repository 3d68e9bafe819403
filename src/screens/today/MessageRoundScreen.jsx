import { useState } from 'react';
import {
  EmptyState,
  Loaded,
  ProgressBar,
  Screen,
} from '../../components/common/index.js';
import { useQuery } from '../../hooks/useQuery.js';
import { messageRound } from '../../store/workflow/messageRound.js';
import CurrentStep from './rounds/CurrentStep.jsx';
import LastSent from './rounds/LastSent.jsx';
import OtherSteps from './rounds/OtherSteps.jsx';
import RoundButton from './rounds/RoundButton.jsx';
import { TASKS } from './taskWords.js';

/**
 * Steps through the messages of a task. It keeps no place of its own: a logged
 * message leaves the query, so the first one left is always the next.
 */
export default function MessageRoundScreen({ route }) {
  const { task } = route.params;
  const { title, summary, done } = TASKS[task];
  const query = useQuery(messageRound, task);
  const round = query.error ? undefined : query.data;
  const current = round?.steps.find(step => !step.notReady);
  const [sent, setSent] = useState([]);
  const onSent = entry => setSent(earlier => [entry, ...earlier]);

  return (
    <Screen
      title={title}
      subtitle={round?.count ? summary(round.count) : null}
      pinned={
        round?.count > 0 && (
          <ProgressBar
            label="Messages done"
            value={sent.length / (sent.length + round.count)}
          />
        )
      }
      footer={
        round && (
          <RoundButton key={current?.item.id} step={current} onSent={onSent} />
        )
      }
    >
      <Loaded query={query}>
        {({ steps }) => (
          <>
            {sent.length > 0 && (
              <LastSent
                entry={sent[0]}
                onUndone={() => setSent(sent.slice(1))}
              />
            )}
            {current && (
              <CurrentStep
                key={current.item.id}
                task={task}
                step={current}
                onSent={onSent}
              />
            )}
            <OtherSteps
              task={task}
              steps={steps.filter(step => step !== current)}
              onSent={onSent}
            />
            {!steps.length && (
              <EmptyState icon="check-all" tone="good" title={done} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
