import { handle } from '../handle.js';

const listeners = new Set();

// Escape is Android's back button: the newest listener is asked first.
function onKey({ key }) {
  if (key !== 'Escape' || document.querySelector('dialog')) {
    return;
  }
  const handled = [...listeners].reverse().some(listener => listener());
  if (!handled && handle.navigation?.canGoBack()) {
    handle.navigation.goBack();
  }
}

window.addEventListener('keydown', onKey, { capture: true });

export const BackHandler = {
  addEventListener(_event, listener) {
    listeners.add(listener);
    return {
      remove() {
        listeners.delete(listener);
      },
    };
  },
};
