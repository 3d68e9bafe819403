import { RuleError } from '../RuleError.js';

// encodeURIComponent throws on half an emoji.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Some Android apps decode a link before they split it, and so stop at "&". */
export const cutsAtAmpersand = (channel, platform) =>
  platform === 'android' && channel !== 'other';

/** The text as it will leave the phone, so that all of it arrives. */
export function outgoingText(text, channel, platform) {
  const whole = text.replace(LONE_SURROGATE, '');
  return (
    cutsAtAmpersand(channel, platform)
      ? whole.replace(/ ?& ?/g, ' and ')
      : whole
  ).trim();
}

/** Refuses a web address that `outgoingText` would break. */
export function assertLinksSurvive(text, channel, platform) {
  if (cutsAtAmpersand(channel, platform) && /(:\/\/|www\.)\S*&/i.test(text)) {
    throw new RuleError(
      'text',
      'Android may cut this web address at its “&”. Send it by Share instead.',
    );
  }
}

/** Opens a text to the number. iOS and Android mark its body differently. */
export function smsLink({ address, body }, platform) {
  const number = address.replace(/[^\d+]/g, '');
  const mark = platform === 'ios' ? '&' : '?';
  return `sms:${number}${mark}body=${encodeURIComponent(body)}`;
}

/** Opens an e-mail. RFC 6068 asks for CRLF line ends. */
export function mailtoLink({ address, subject, body }) {
  const to = encodeURIComponent(address).replace('%40', '@');
  const lines = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${lines}`;
}
