import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The axe rules that also hold on a phone. The others concern HTML documents. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

/** Returns one line for each unlabeled control and each text with low contrast. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates its source for every analysis, so a page that has axe gets an empty statement instead.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode runs in the page. The default mode opens a second page for every analysis.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .withRules(RULE_IDS)
    .exclude('iframe')
    // WCAG exempts decorative text from the contrast minimum.
    .exclude('[data-testid="watermark"]')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 300)}`),
  );
}
