import {
  OBSERVATIONS,
  TESTS,
  weightOf,
} from '@footround/domain/notes/checklist';
import { findingsOf } from '@footround/domain/notes/findings';
import { NAILS } from '@footround/domain/notes/sites';
import { Circle, G, Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../styles/theme.js';
import { WIDTH } from './footShape.js';

export const WEIGHT_INKS = {
  normal: colors.good,
  noted: colors.primary,
  worrying: colors.danger,
};

export const MARK_LETTERS = {
  nails: 'N',
  skin: 'S',
  callus: 'Ca',
  corns: 'Co',
};

const TICK = 'M -3.6 0.2 L -1 2.8 L 3.6 -2.6';
const EXCLAMATION = 'M 0 -4 L 0 0.6 M 0 3.9 L 0 4';

const foundAt = (site, foot, checks) =>
  checks.flatMap(check =>
    findingsOf(foot, check)
      .filter(found => found.site === site)
      .map(({ term }) => ({ key: check.key, weight: weightOf(check, term) })),
  );

function Lettering({ ink, x = 0, children }) {
  return (
    <Text
      x={x}
      y={4}
      fill={ink}
      fontFamily={fonts.extraBold}
      fontSize={12}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}

function Finding({ found, outlined, large }) {
  const worst = found.find(each => each.weight === 'worrying') ?? found[0];
  const ink = outlined ? colors.warning : WEIGHT_INKS[worst.weight];
  return (
    <>
      <Circle
        r={large ? 11.5 : 14}
        fill={outlined ? colors.warningTint : ink}
        stroke={ink}
        strokeWidth={large ? 1.5 : 4}
      />
      {large && (
        <Lettering ink={outlined ? ink : colors.onPrimary}>
          {MARK_LETTERS[worst.key]}
        </Lettering>
      )}
    </>
  );
}

function Result({ weight, transform }) {
  return (
    <G transform={transform}>
      <Circle r={8.5} fill={WEIGHT_INKS[weight]} stroke={colors.card} />
      <Path
        d={weight === 'normal' ? TICK : EXCLAMATION}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function Unmarked({ site }) {
  const tested = TESTS.some(test => test.sites.includes(site));
  return (
    <>
      {tested && <Circle r={8} fill={colors.card} stroke={colors.muted} />}
      {!NAILS.includes(site) && <Circle r={2.8} fill={colors.inputBorder} />}
    </>
  );
}

/** What one site of a drawing shows: a finding, a test's result, or both. */
export default function SiteMark({ point, foot, copied, large }) {
  const { site, x, y, label } = point;
  const today = foundAt(site, foot, OBSERVATIONS);
  const found = today.length ? today : foundAt(site, copied, OBSERVATIONS);
  const [result] = foundAt(site, foot, TESTS);
  const marked = found.length > 0;
  if (!large && !marked && !result) {
    return null;
  }
  return (
    <G transform={`translate(${x} ${y})`}>
      {!marked && !result && <Unmarked site={site} />}
      {marked && (
        <Finding found={found} outlined={!today.length} large={large} />
      )}
      {result && (
        <Result
          weight={result.weight}
          transform={`scale(${large ? 1.2 : 2}) translate(0 ${marked ? 16 : 0})`}
        />
      )}
      {large && label && (
        <Lettering ink={colors.secondary} x={x < WIDTH / 2 ? -22 : 22}>
          {label}
        </Lettering>
      )}
    </G>
  );
}
