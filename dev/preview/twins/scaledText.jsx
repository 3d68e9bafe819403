import { createContext, useContext } from 'react';
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
} from 'react-native-web';
import { switches } from '../switches.js';

// What text inside other text inherits.
const Inherited = createContext({ fontSize: 14, allowFontScaling: true });

// As a phone does it: the type and its line height grow, and boxes do not.
const scaled = Component =>
  function ScaledText(props) {
    const outer = useContext(Inherited);
    const {
      allowFontScaling = outer.allowFontScaling,
      maxFontSizeMultiplier: most = outer.most,
    } = props;
    const { fontSize = outer.fontSize, lineHeight = outer.lineHeight } =
      StyleSheet.flatten(props.style) ?? {};
    const scale = allowFontScaling
      ? Math.min(switches.fontScale, most || Infinity)
      : 1;
    const sizes = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <Inherited value={{ fontSize, lineHeight, allowFontScaling, most }}>
        <Component {...props} style={[props.style, sizes]} />
      </Inherited>
    );
  };

const atScale = Component =>
  switches.fontScale === 1 ? Component : scaled(Component);

export const Text = atScale(WebText);
export const TextInput = atScale(WebTextInput);
TextInput.State = WebTextInput.State;
