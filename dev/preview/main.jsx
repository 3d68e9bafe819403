import { createRoot } from 'react-dom/client';
import App from '../../App.jsx';
import { createBrowserDevice } from './device/browserDevice.js';
import { loadFonts } from './fonts.js';
import { showOutside } from './outside.js';

import.meta.hot?.on('footround:announce', text =>
  showOutside(text, { forMs: 30_000 }),
);

const root = createRoot(document.getElementById('phone'));
const say = text => root.render(<p className="notice">{text}</p>);

async function start() {
  const [device] = await Promise.all([
    createBrowserDevice({
      onInUse: () =>
        say(
          'Footround is open in another tab. Close that tab to carry on here, or use a private window as a second phone.',
        ),
    }),
    loadFonts(),
  ]);
  const serverUrl = `${window.location.origin}/api`;
  root.render(<App settings={{ serverUrl, device }} />);
}

start().catch(error => {
  say(`The preview could not start: ${error.message}`);
  throw error;
});
