import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';

import { PHONE_VIEWPORT } from '../support/AppDriver';
import { findAccessibilityViolations } from './accessibility';
import { selection, type State, type Variant } from './selection';
import { findTextLayoutViolations } from './textLayout';

const VIEWPORTS: Partial<Record<Variant, ViewportSize>> = {
  wide: { width: 430, height: 932 },
  korean: { width: 320, height: 693 },
};
const LARGE_FONT_SCALE = 2;
const MAX_SCROLL_DISTANCE = 10_000;
const QUIET_PERIOD_MS = 250;
/** A recording timer or a playing video never stops changing the page. */
const MAX_SETTLE_TIME_MS = 3000;

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant === 'dark' ? 'dark' : 'light' });
  await page.setViewportSize(VIEWPORTS[variant] ?? PHONE_VIEWPORT);
  await page.evaluate((scale) => automation.setFontScale(scale), variant === 'large-text' ? LARGE_FONT_SCALE : 1);
  await page.evaluate((isKorean) => automation.setLanguage(isKorean ? 'ko' : 'system'), variant === 'korean');
}

export async function waitUntilSettled(page: Page, state: State): Promise<void> {
  if (state !== 'loading') await page.waitForFunction(() => !automation.isFetching());
  await page.evaluate(
    ([quietPeriod, maxSettleTime]) =>
      new Promise<void>((resolve) => {
        const stopObserving = (): void => {
          observer.disconnect();
          resolve();
        };
        let quietTimer = setTimeout(stopObserving, quietPeriod);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(stopObserving, quietPeriod);
        });
        observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
        setTimeout(stopObserving, maxSettleTime);
      }),
    [QUIET_PERIOD_MS, MAX_SETTLE_TIME_MS],
  );
}

export async function scrollToEnd(page: Page, state: State): Promise<void> {
  await waitUntilSettled(page, state);
  await page.mouse.move(PHONE_VIEWPORT.width / 2, PHONE_VIEWPORT.height / 2);
  await page.mouse.wheel(0, MAX_SCROLL_DISTANCE);
}

/** Saves a screenshot and returns the accessibility and text layout violations in what it shows. */
export async function captureScreen(page: Page, screenPath: string, state: State, variant: Variant): Promise<string[]> {
  await waitUntilSettled(page, state);
  const fileName = `${screenPath}.${state}.${variant}.png`;
  await page.screenshot({ path: path.join(selection.outputDirectory, fileName), animations: 'disabled' });
  const violations = await findTextLayoutViolations(page);
  // The other variants have the controls and colors of the light one.
  if (variant === 'light' || variant === 'dark') violations.push(...(await findAccessibilityViolations(page)));
  return violations.map((violation) => `${fileName} ${violation}`);
}
