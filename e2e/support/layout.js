import { TARGET } from '../../src/styles/theme.js';

// This runs in the page, so it can use nothing from outside itself.
function findFaults(target) {
  const SLACK = 1.5;
  // A longer word may not fit a small phone at all in large text.
  const WORD = /(?<![^\s(])[\p{L}£\d][\p{L}\d’:.,]{1,11}(?![^\s)])/gu;
  const NATIVE = 'button, input, textarea, select, a[href]';

  const isShown = element =>
    element.checkVisibility() &&
    !element.closest('[inert], [aria-hidden="true"]');

  function boxesOf(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(box => box.width > 0);
  }

  const boxesOfEach = (node, pattern) =>
    [...node.data.matchAll(pattern)].map(({ 0: word, index }) =>
      boxesOf(node, index, index + word.length),
    );

  function controlFaults(control) {
    const name = control.ariaLabel || control.innerText.trim();
    const { width, height } = control.getBoundingClientRect();
    return [
      !control.role && !control.matches(NATIVE) && `No role: ${name}`,
      !/[\p{L}\d]/u.test(name) && `No label: ${control.outerHTML}`,
      Math.round(Math.min(width, height)) < target &&
        `Target of ${Math.round(width)} by ${Math.round(height)}: ${name}`,
    ];
  }

  function isClipped(node) {
    const words = boxesOfEach(node, /\S+/g).flat();
    const bounded = { x: true, y: true };
    for (let frame = node.parentElement; frame; frame = frame.parentElement) {
      const style = getComputedStyle(frame);
      // An ellipsis is meant, and says that there is more.
      if (style.textOverflow === 'ellipsis') {
        return false;
      }
      bounded.x &&= style.overflowX !== 'auto';
      bounded.y &&= style.overflowY !== 'auto';
      const edge = frame.getBoundingClientRect();
      const spills = ({ left, right, top, bottom, height }) =>
        (bounded.x &&
          edge.width > 0 &&
          Math.max(edge.left - left, right - edge.right) > SLACK) ||
        // The top and bottom of a word's box hold no ink.
        (bounded.y &&
          style.overflowY === 'hidden' &&
          Math.max(edge.top - top, bottom - edge.bottom) > height / 5);
      if (words.some(spills)) {
        return true;
      }
    }
    return false;
  }

  const isSplit = node =>
    boxesOfEach(node, WORD).some(([first, ...rest]) =>
      rest.some(box => box.top > first.top + SLACK),
    );

  const textFaults = node => [
    isClipped(node) && `Clipped: ${node.data}`,
    isSplit(node) && `A word is split over two lines: ${node.data}`,
  ];

  const shown = [...document.querySelectorAll('#phone *')].filter(isShown);
  return [
    ...shown
      .filter(element => element.matches(`${NATIVE}, [tabindex="0"]`))
      .flatMap(controlFaults),
    ...shown
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(textFaults),
  ].filter(Boolean);
}

/**
 * One line for each control that lacks a role, a label or a full-size target,
 * and for each text that is clipped, runs out of its box or splits a word.
 */
export const layoutFaults = page => page.evaluate(findFaults, TARGET);
