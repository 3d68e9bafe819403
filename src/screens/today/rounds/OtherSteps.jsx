import { fullName } from '@footround/domain/records/patient';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, SectionTitle } from '../../../components/common/index.js';
import MessageButton from '../../../components/messages/MessageButton.jsx';
import ObstacleNotice from '../../../components/messages/ObstacleNotice.jsx';
import CallButton from '../../../components/patients/CallButton.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { tickOff } from '../../../store/workflow/toDo.js';
import StepCard from './StepCard.jsx';

const isWaiting = step => step.notReady?.code === 'waiting';

const GROUPS = [
  { title: 'Up next', holds: step => !step.notReady },
  { title: 'Waiting to sync', holds: isWaiting },
  {
    title: 'Can’t be messaged',
    holds: step => step.notReady && !isWaiting(step),
  },
];

function OtherWays({ task, step, onSent }) {
  const tick = useAction(tickOff);
  const ready = useAfterDoubleTap();
  const { item, patient, about, blocked } = step;
  const name = fullName(patient);
  return (
    <Row gap="sm" wrap>
      <CallButton patient={patient} compact aria-label={`Call ${name}`} />
      {!blocked && (
        <View style={styles.grow}>
          <MessageButton
            compact
            icon="share-variant-outline"
            label="Another way"
            aria-label={`Another way to message ${name}`}
            about={about}
            onSent={onSent}
          />
        </View>
      )}
      <Button
        variant="secondary"
        compact
        icon="check"
        label="Done"
        ready={ready}
        aria-label={`Done: ${name}`}
        style={styles.grow}
        onPress={() => tick.run({ task, item })}
      />
    </Row>
  );
}

/** The rest of a round: those still to come, then those held up, each with its reason. */
export default function OtherSteps({ task, steps, onSent }) {
  return GROUPS.filter(({ holds }) => steps.some(holds)).map(
    ({ title, holds }) => (
      <Fragment key={title}>
        <SectionTitle title={title} />
        {steps.filter(holds).map(step => (
          <StepCard key={step.item.id} task={task} step={step}>
            {step.notReady && (
              <>
                <ObstacleNotice
                  obstacle={step.notReady}
                  patientId={step.patient.id}
                />
                {!isWaiting(step) && (
                  <OtherWays
                    // Guards Done again each time the cards move up under the thumb.
                    key={steps.length}
                    task={task}
                    step={step}
                    onSent={onSent}
                  />
                )}
              </>
            )}
          </StepCard>
        ))}
      </Fragment>
    ),
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
