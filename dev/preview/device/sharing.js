import { handle } from '../handle.js';
import { showOutside } from '../outside.js';
import { switches } from '../switches.js';

const APPS = [
  [/^sms:/, 'Messages'],
  [/^mailto:/, 'Mail'],
  [/^tel:/, 'the dialler'],
  [/^(geo:|maps:|https?:\/\/(maps\.|[^/]+\/maps\b))/, 'Maps'],
  [/^(?!https?:)/, 'another app'],
];

const show = (app, content) =>
  showOutside(`A phone would open ${app}\n${content}`, { forMs: 6000 });

export const sharing = {
  platform: switches.platform,

  async openUrl(url) {
    handle.opened.push({ url });
    const [, app] = APPS.find(([pattern]) => pattern.test(url)) ?? [];
    if (app) {
      show(app, decodeURIComponent(url));
    } else {
      window.open(url, '_blank', 'noopener');
    }
  },

  async share({ message, title }) {
    handle.opened.push({ message, title });
    show('the share sheet', message);
    return 'shared';
  },
};
