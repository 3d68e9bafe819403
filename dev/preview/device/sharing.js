import { handle } from '../handle.js';
import { switches } from '../switches.js';

const SHOWN_MS = 6000;

const APPS = [
  [/^sms:/, 'Messages'],
  [/^mailto:/, 'Mail'],
  [/^tel:/, 'the dialler'],
  [/^(geo:|maps:|https?:\/\/(maps\.|[^/]+\/maps\b))/, 'Maps'],
  [/^(?!https?:)/, 'another app'],
];

let hiding;

function show(app, content) {
  const panel = document.getElementById('outside');
  // Drawn by CSS, so that a test that looks for a text finds only the app's.
  panel.dataset.text = `A phone would open ${app}\n${content}`;
  panel.hidden = false;
  clearTimeout(hiding);
  hiding = setTimeout(() => {
    panel.hidden = true;
  }, SHOWN_MS);
}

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
