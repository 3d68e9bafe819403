import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import ScrollBody from '../../src/components/common/ScrollBody.jsx';
import TextField from '../../src/components/common/TextField.jsx';
import { space } from '../../src/styles/theme.js';

const FIELD_TOP = 400;
const ABOVE_KEYBOARD = 300;

const laidOut = height => ({ nativeEvent: { layout: { height } } });

/** Focuses a field and opens the keyboard. Returns the way to resize the field. */
function startTyping({ height, offset }) {
  render(
    <ScrollBody>
      <TextField label="Plan" multiline />
    </ScrollBody>,
  );
  const input = screen.getByLabelText('Plan');
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const { measureLayout, scrollTo } = scroller.instance;

  function resize(to) {
    // The preset's views share one mock of this.
    measureLayout.mockImplementation((_parent, answer) =>
      answer(0, FIELD_TOP, 0, to),
    );
    fireEvent(input, 'layout', laidOut(to));
  }

  scrollTo.mockClear();
  resize(height);
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: offset } } });
  fireEvent(input, 'focus');
  fireEvent(scroller, 'layout', laidOut(ABOVE_KEYBOARD));
  return { resize, scrollTo };
}

const showingEndOf = height => ({
  y: FIELD_TOP + height + space.xxl - ABOVE_KEYBOARD,
});

test('a field stays above the keyboard as it grows', () => {
  const { resize, scrollTo } = startTyping({ height: 100, offset: 0 });
  expect(scrollTo).toHaveBeenLastCalledWith(showingEndOf(100));

  resize(160);
  expect(scrollTo).toHaveBeenLastCalledWith(showingEndOf(160));
});

test('a field too tall to fit stays where it was tapped', () => {
  const { scrollTo } = startTyping({ height: 700, offset: FIELD_TOP + 200 });
  expect(scrollTo).not.toHaveBeenCalled();
});
