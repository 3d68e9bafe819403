import { createContext } from 'react';
import { BAR_TEXT_SCALE, MAX_TEXT_SCALE } from '../../styles/theme.js';

export const TextScaleLimit = createContext(MAX_TEXT_SCALE);

/** Text in a part that never scrolls grows less, to leave room for the body. */
export default function BarText({ children }) {
  return <TextScaleLimit value={BAR_TEXT_SCALE}>{children}</TextScaleLimit>;
}
