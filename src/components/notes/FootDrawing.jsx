import { NAILS } from '@footround/domain/notes/sites';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../styles/theme.js';
import {
  HEIGHT,
  isMirrored,
  NAIL_SIZES,
  sitesOn,
  VIEWS,
  WIDTH,
} from './footShape.js';
import SiteMark from './SiteMark.jsx';

// Squarer at the free edge, rounder at the cuticle.
function nailPath(width, height) {
  const [x, y] = [width / 2, height / 2];
  return `M ${-x} ${-y * 0.3} C ${-x} ${-y * 1.25} ${x} ${-y * 1.25} ${x} ${-y * 0.3}
    C ${x} ${y * 0.7} ${x * 0.7} ${y} 0 ${y} C ${-x * 0.7} ${y} ${-x} ${y * 0.7} ${-x} ${-y * 0.3} Z`;
}

const NAIL_SHAPES = NAILS.map((nail, index) => {
  const { x, y } = VIEWS.top.sites.find(({ site }) => site === nail);
  const [width, height, tilt] = NAIL_SIZES[index];
  return {
    d: nailPath(width, height),
    transform: `translate(${x} ${y}) rotate(${tilt})`,
  };
});

const MIRROR = `translate(${WIDTH} 0) scale(-1 1)`;

/**
 * The `top` or `sole` of one foot, as wide as its parent, with its findings
 * marked. `copied` ones are outlined. A `large` drawing shows every site.
 */
function FootDrawing({ side, view, foot, copied, large }) {
  const { outline, lines, pads } = VIEWS[view];
  const pen = large ? 1 : 2.4;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G
          transform={isMirrored(side, view) ? MIRROR : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={outline}
            fill={colors.card}
            stroke={colors.secondary}
            strokeWidth={pen * 1.7}
          />
          {pads.map(pad => (
            <Path key={pad} d={pad} fill={colors.inset} />
          ))}
          <Path
            d={lines}
            fill="none"
            stroke={colors.inputBorder}
            strokeOpacity={0.45}
            strokeWidth={pen}
          />
          {view === 'top' &&
            NAIL_SHAPES.map(nail => (
              <Path
                key={nail.transform}
                {...nail}
                fill={colors.inset}
                stroke={colors.muted}
                strokeWidth={pen * 1.2}
              />
            ))}
        </G>
        {sitesOn(side, view).map(point => (
          <SiteMark key={point.site} {...{ point, foot, copied, large }} />
        ))}
      </Svg>
    </View>
  );
}

export default memo(FootDrawing);

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none' },
});
