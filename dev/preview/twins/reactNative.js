// react-native-web, with the parts of a phone that it leaves out.
import { Platform as WebPlatform } from 'react-native-web';
import { switches } from '../switches.js';

export * from 'react-native-web';
export { BackHandler } from './backHandler.js';
export { Text, TextInput } from './scaledText.jsx';
export { useWindowDimensions } from './useWindowDimensions.js';

export const Platform = {
  ...WebPlatform,
  OS: switches.platform,
  select: choices =>
    choices[switches.platform] ?? choices.native ?? choices.default,
};
