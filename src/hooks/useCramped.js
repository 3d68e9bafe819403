import { useWindowDimensions } from 'react-native';

const LEAST_ROOMY_WIDTH = 240;

/** Whether large text leaves so little width that ornaments should give way. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH;
}
