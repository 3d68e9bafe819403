import { OBSERVATIONS } from '@footround/domain/notes/checklist';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import {
  Column,
  Row,
  Tappable,
  Text,
} from '../../../components/common/index.js';
import FootDrawing from '../../../components/notes/FootDrawing.jsx';
import {
  sitesNear,
  VIEWS,
  WIDTH,
} from '../../../components/notes/footShape.js';
import { MARK_LETTERS } from '../../../components/notes/SiteMark.jsx';
import { useSheets } from '../../../hooks/useSheets.js';
import { colors, radius, space } from '../../../styles/theme.js';
import { useDraftField, useFoot } from '../useDraft.js';
import SiteSheet from './SiteSheet.jsx';

const SITES_OFFERED = 4;

const MARK_KEY = OBSERVATIONS.map(
  ({ key }) => `${MARK_LETTERS[key]}\u00a0${key}`,
).join(', ');

/**
 * The large diagram. A toe is narrower than a gloved finger, so a tap anywhere
 * takes the nearest site and offers its neighbours. Screen readers skip it:
 * the checklist reaches every site.
 */
export default function FootMap({ session, side, firstView }) {
  const sheets = useSheets();
  const [view, setView] = useState(firstView);
  const [scale, setScale] = useState(1);
  const [foot] = useFoot(session, side);
  const copied = useDraftField(session, 'copiedFindings')?.[side];

  function openSite({ nativeEvent: tap }) {
    // A touch has a location, and a mouse click an offset.
    const x = (tap.locationX ?? tap.offsetX) / scale;
    const y = (tap.locationY ?? tap.offsetY) / scale;
    const sites = sitesNear(side, view, { x, y }).slice(0, SITES_OFFERED);
    sheets.open(SiteSheet, { session, side, sites });
  }

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start" style={styles.panel}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="foot-map"
          style={styles.map}
          onLayout={({ nativeEvent }) =>
            setScale(nativeEvent.layout.width / WIDTH)
          }
          onPress={openSite}
        >
          <FootDrawing {...{ side, view, foot, copied }} large />
        </Pressable>
        <Column
          gap="sm"
          role="radiogroup"
          aria-label="View of the foot"
          style={styles.aside}
        >
          {Object.entries(VIEWS).map(([each, { title }]) => (
            <Tappable
              key={each}
              role="radio"
              aria-label={title}
              aria-checked={each === view}
              style={[styles.view, each === view && styles.chosen]}
              onPress={() => setView(each)}
            >
              <FootDrawing {...{ side, foot, copied }} view={each} />
              <Text
                variant="caption"
                color={each === view ? 'primary' : 'secondary'}
                center
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </Tappable>
          ))}
        </Column>
      </Row>
      <Text aria-hidden variant="small" color="secondary" center>
        Tap a site to mark it. {MARK_KEY}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-around',
    padding: space.sm,
    paddingBottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  map: { flex: 1, maxWidth: 250 },
  aside: { width: 60 },
  view: {
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.card },
});
