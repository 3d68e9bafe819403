let hiding;

/** Shows, beside the phone, something that happens outside the app. */
export function showOutside(text, { forMs }) {
  const panel = document.getElementById('outside');
  // Drawn by CSS, so that a test that looks for a text finds only the app's.
  panel.dataset.text = text;
  panel.hidden = false;
  clearTimeout(hiding);
  hiding = setTimeout(() => {
    panel.hidden = true;
  }, forMs);
}
