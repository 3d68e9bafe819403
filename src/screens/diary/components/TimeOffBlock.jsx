import { StyleSheet } from 'react-native';
import { Tappable, Text } from '../../../components/common/index.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';
import { colors, space } from '../../../styles/theme.js';
import { dotted } from '../../../utils/words.js';
import TimeOffSheet from './TimeOffSheet.jsx';
import { GRID_TEXT_SCALE } from './views.js';

export default function TimeOffBlock({ timeOff, narrow, nameOffset, style }) {
  const sheets = useSheets();
  const edit = useTask(() => sheets.open(TimeOffSheet, { timeOff }));
  const name = dotted('Time off', timeOff.reason);
  return (
    <Tappable
      aria-label={name}
      onPress={() => edit.run()}
      style={[style, styles.block, { paddingTop: nameOffset }]}
    >
      <Text
        variant={narrow ? 'caption' : 'label'}
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={narrow ? styles.narrow : styles.wide}
      >
        {narrow ? timeOff.reason || 'Off' : name}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: { minHeight: 0, minWidth: 0, backgroundColor: colors.border },
  narrow: { padding: space.xs },
  wide: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});
