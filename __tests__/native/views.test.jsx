import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Icon, Text } from '../../src/components/common/index.js';
import { assertNativeViews } from '../../test/nativeViews.js';

const check = child => () =>
  assertNativeViews(render(<View>{child}</View>).toJSON());
const styled = style => <Text style={style}>Heel</Text>;

test.each([
  ['"0" is in a View', 0],
  ['no style whiteSpace', styled({ whiteSpace: 'nowrap' })],
  ['no style position: sticky', styled({ position: 'sticky' })],
  ['no style width: 2em', styled({ width: '2em' })],
  ['no style height: NaN', styled({ height: NaN })],
  ['given a weight', styled({ fontWeight: '700' })],
  ['its font lacks', <Icon name="no-such-icon" />],
])('screen tests fail with: %s', (message, child) => {
  expect(check(child)).toThrow(message);
});

test('sound views pass', () => {
  expect(check(styled({ width: '50%', marginTop: -1.5 }))).not.toThrow();
  expect(check(<Icon name="close" />)).not.toThrow();
});
