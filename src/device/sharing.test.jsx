// Runs React Native's own Share and Linking, over native modules that answer as
// ShareModule.kt, IntentModule.kt and their iOS counterparts do.
import { Platform } from 'react-native';
import { sharing } from './sharing.js';

const mockNative = {
  canOpenURL: jest.fn(async () => false),
  openURL: jest.fn(async () => true),
  share: jest.fn(async () => ({ action: 'sharedAction' })),
  showShareActionSheetWithOptions: jest.fn(),
  addListener() {},
  removeListeners() {},
};
const mockModule = { __esModule: true, default: mockNative };

jest.unmock('react-native/Libraries/Linking/Linking');
jest.mock(
  'react-native/Libraries/Linking/NativeIntentAndroid',
  () => mockModule,
);
jest.mock(
  'react-native/Libraries/Linking/NativeLinkingManager',
  () => mockModule,
);
jest.mock('react-native/Libraries/Share/NativeShareModule', () => mockModule);
jest.mock(
  'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager',
  () => mockModule,
);

const LINK = 'sms:+447700900123?body=Hello%20Si%C3%A2n';
const CONTENT = { message: 'Pay: https://example.com/pay', title: 'Invoice' };

const runOn = platform => jest.replaceProperty(Platform, 'OS', platform);

afterEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'])('a link on %s', platform => {
  test('is opened though canOpenURL would say no', async () => {
    runOn(platform);
    await sharing.openUrl(LINK);
    expect(mockNative.openURL).toHaveBeenCalledWith(LINK);
  });

  test('fails without quoting the message', async () => {
    runOn(platform);
    mockNative.openURL.mockRejectedValueOnce(
      new Error(`Could not open URL '${LINK}'`),
    );
    await expect(sharing.openUrl(LINK)).rejects.toThrow(
      /^No app on this phone could open that\.$/,
    );
  });
});

test.each([
  [true, 'shared'],
  [false, 'dismissed'],
])('an iOS share sheet that ends with %s was %s', async (done, outcome) => {
  runOn('ios');
  const show = mockNative.showShareActionSheetWithOptions;
  show.mockImplementationOnce((_options, _fail, finish) => finish(done));

  expect(await sharing.share(CONTENT)).toBe(outcome);
  expect(show.mock.calls[0][0]).toMatchObject({
    message: CONTENT.message,
    subject: CONTENT.title,
  });
});

test('an iOS share sheet that never answered ends when the next one opens', async () => {
  runOn('ios');
  const unanswered = sharing.share(CONTENT);
  sharing.share(CONTENT);
  expect(await unanswered).toBe('dismissed');
});

test('Android is given the link inside the text', async () => {
  runOn('android');
  expect(await sharing.share(CONTENT)).toBe('shared');
  expect(mockNative.share.mock.calls[0][0]).toEqual(CONTENT);
});
