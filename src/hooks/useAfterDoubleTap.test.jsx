import { act, renderHook } from '@testing-library/react-native';
import { useAfterDoubleTap } from './useAfterDoubleTap.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('waits out a double tap each time that it is shown', () => {
  const { result, rerender } = renderHook(useAfterDoubleTap, {
    initialProps: false,
  });
  for (let times = 0; times < 2; times++) {
    rerender(true);
    act(() => jest.advanceTimersByTime(250));
    expect(result.current).toBe(false);
    act(() => jest.advanceTimersByTime(250));
    expect(result.current).toBe(true);
    rerender(false);
  }
});
