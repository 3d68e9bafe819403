import { patientObstacle } from '@footround/domain/messages/obstacles';
import { StyleSheet } from 'react-native';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { colors, layout, radius, space } from '../../styles/theme.js';
import { IconBox, Tappable, Text } from '../common/index.js';
import ComposeSheet from './ComposeSheet.jsx';

/** The pill that starts a message to a patient. Show ConsentNotice near it. */
export default function Composer({ patient }) {
  const sheets = useSheets();
  const obstacle = patientObstacle(patient);
  const compose = useTask(() =>
    sheets.open(ComposeSheet, { about: { patientId: patient.id } }),
  );
  return (
    <Tappable
      aria-label="Compose"
      accessibilityHint={obstacle?.reason}
      disabled={Boolean(obstacle)}
      onPress={() => compose.run()}
      style={styles.pill}
    >
      <Text color="secondary" style={layout.fill}>
        Compose…
      </Text>
      <IconBox icon="pencil" size={44} round solid />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.xl,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
});
