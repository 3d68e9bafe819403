import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { gradients } from '../../styles/theme.js';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** Fills its parent with one of the theme's `gradients`. Put it first. */
export default function Gradient({ name = 'main' }) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={START}
      end={END}
      style={StyleSheet.absoluteFill}
    />
  );
}
