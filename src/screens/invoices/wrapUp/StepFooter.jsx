import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { BarText, Button, Row } from '../../../components/common/index.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';

/**
 * A step's `main` button, under its `others`. Every step's main button is in
 * the same place, so each waits out the second half of a double tap.
 */
export default function StepFooter({ main, others = [] }) {
  const ready = useAfterDoubleTap(useIsFocused());
  return (
    <>
      {others.length > 0 && (
        <BarText>
          <Row gap="sm" align="stretch">
            {others.map(button => (
              <Button
                key={button.label}
                variant="secondary"
                compact
                style={styles.other}
                {...button}
                ready={ready}
                disabled={main.busy}
              />
            ))}
          </Row>
        </BarText>
      )}
      <Button {...main} ready={ready} disabled={main.disabled} />
    </>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1, flexShrink: 1 } });
