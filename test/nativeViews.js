// Faults that Jest's renderer and the browser let through, and a phone does not.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { StyleSheet } from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- it has no public name
import nativeStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { fonts } from '../src/styles/theme.js';

const TEXT_HOLDERS = ['Text', 'TextInput'];
const OUR_FONTS = Object.values(fonts);
const GLYPHS = new Set(Object.values(glyphs));
const LENGTH =
  /^(margin|padding|inset)|(width|height|radius|gap|top|left|right|bottom|basis|size|spacing)$/i;
const NATIVE_LENGTH = /^(-?[\d.]+(e-?\d+)?%?|auto)$/;
const KEYWORDS = {
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  position: ['absolute', 'relative', 'static'],
};

const isNative = (name, value) =>
  name in nativeStyles &&
  (KEYWORDS[name]?.includes(value) ??
    (!LENGTH.test(name) || NATIVE_LENGTH.test(value)));

function* faultsOf({ type, props, children }) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const text = children?.find(child => typeof child === 'string');

  if (text && !TEXT_HOLDERS.includes(type)) {
    yield `"${text}" is in a ${type}, outside any Text`;
  }
  for (const [name, value] of Object.entries(style)) {
    if (value !== undefined && value !== null && !isNative(name, value)) {
      yield `A phone has no style ${name}: ${value}`;
    }
  }
  if (
    OUR_FONTS.includes(style.fontFamily) &&
    (style.fontWeight || style.fontStyle)
  ) {
    yield `Android drops ${style.fontFamily} if it is given a weight or a style`;
  }
  if (
    style.fontFamily === 'MaterialDesignIcons' &&
    !GLYPHS.has(text?.codePointAt(0))
  ) {
    yield 'An icon has a name that its font lacks';
  }
}

/** Throws if a phone would crash on a rendered tree, or draw it wrongly. */
export function assertNativeViews(tree) {
  const faults = new Set();
  const waiting = [tree].flat();
  for (const view of waiting) {
    if (view?.props) {
      [...faultsOf(view)].forEach(fault => faults.add(fault));
      waiting.push(...(view.children ?? []));
    }
  }
  if (faults.size) {
    throw new Error([...faults].join('\n'));
  }
}
