const TALLEST = 2600;

/** Saves the screen as it is seen, and again at its full length. */
export async function photograph(page, stem) {
  await page.screenshot({ path: `${stem}.png` });
  const size = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('#phone div')]
        .filter(box => !box.closest('[inert], [aria-hidden="true"]'))
        .filter(box => getComputedStyle(box).overflowY === 'auto')
        .map(box => box.scrollHeight - box.clientHeight),
    ),
  );
  if (hidden > 0) {
    const height = Math.min(size.height + hidden, TALLEST);
    await page.setViewportSize({ ...size, height });
    await page.screenshot({ path: `${stem}.full.png` });
    await page.setViewportSize(size);
  }
}
