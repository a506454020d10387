import type { Locator, Page } from '@playwright/test';

/** The rich-text body of the compose screen on top, once it accepts input. */
export function getEditorBody(page: Page): Locator {
  return page.locator('iframe:visible').contentFrame().locator('.ProseMirror[contenteditable="true"]');
}
