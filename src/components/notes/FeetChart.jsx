import { FEET } from '@footround/domain/notes/checklist';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme.js';
import { Column, Row, Tappable, Text } from '../common/index.js';
import FootDrawing from './FootDrawing.jsx';
import { VIEWS } from './footShape.js';

/** Both feet, top and sole. With `onOpen(side, view)` each drawing is a button. */
export default function FeetChart({ feet, copied, onOpen }) {
  const Frame = onOpen ? Tappable : View;
  return (
    <Row gap="sm" align="stretch" aria-hidden={!onOpen}>
      {FEET.map(({ side, title }) => (
        <Column key={side} gap="sm" fill style={styles.foot}>
          <Text variant="overline" center maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Row gap="xs" style={styles.views}>
            {Object.entries(VIEWS).map(([view, shape]) => (
              <Frame
                key={view}
                style={styles.view}
                {...(onOpen && {
                  'aria-label': `${title}, ${view}`,
                  onPress: () => onOpen(side, view),
                })}
              >
                <FootDrawing
                  {...{ side, view }}
                  foot={feet[side]}
                  copied={copied?.[side]}
                />
                <Text
                  variant="caption"
                  color="secondary"
                  center
                  maxFontSizeMultiplier={1.3}
                >
                  {shape.title}
                </Text>
              </Frame>
            ))}
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  foot: {
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  views: { justifyContent: 'space-evenly' },
  view: { flex: 1, maxWidth: 66, gap: space.xs },
});
