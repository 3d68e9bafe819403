import AxeBuilder from '@axe-core/playwright';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line per WCAG 2.2 AA violation on `page`, ignoring `disabledRules`. */
export async function findAxeViolations(page, disabledRules = []) {
  // Loading axe takes longer than running it, so a page gets it only once.
  const loaded = await page.evaluate(() => 'axe' in window);
  const axeSource = loaded ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA)
    .disableRules(disabledRules)
    // The app has no frames, and this mode needs no second page.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `${id}: ${help}: ${html}`),
  );
}
