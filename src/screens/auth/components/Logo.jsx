import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { colors } from '../../../styles/theme.js';
import { Gradient } from '../../../components/common/index.js';

/** The mark of assets/logo.svg. */
export default function Logo({ size = 72 }) {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.23 },
      ]}
    >
      <Gradient />
      <View>
        <Svg width={size} height={size} viewBox="0 0 512 512">
          <G fill={colors.onPrimary}>
            <Path d="M236 186c52-2 98 28 98 74 0 44-26 72-32 118-4 32-24 50-52 48-30-2-46-26-42-54 4-26 22-40 18-62-4-24-46-32-46-74 0-30 24-49 56-50z" />
            <Ellipse cx={202} cy={130} rx={31} ry={39} />
            <Ellipse cx={264} cy={134} rx={20} ry={26} />
            <Ellipse cx={308} cy={155} rx={17} ry={22} />
            <Ellipse cx={341} cy={187} rx={14} ry={18} />
            <Ellipse cx={360} cy={226} rx={12} ry={15} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden' } });
