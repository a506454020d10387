import { expect, type Page } from '@playwright/test';

import { pressButton } from './buttons';

/** Opens the camera from a compose screen. */
export async function openCamera(page: Page): Promise<void> {
  await pressButton(page, 'Take a photo or video');
  await waitForCameraFrame(page);
}

/** In a browser, expo-camera reports that it is ready before it has a frame. */
export async function waitForCameraFrame(page: Page): Promise<void> {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
}

/** Resolves once two seconds have been recorded. */
export async function startRecording(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Video' }).click();
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^(?!0:0[01])\d:\d\d · \d:\d\d left$/);
}

type Fractions = [x: number, y: number];

/** Drags on the markup canvas. Points are fractions of the photo's width and height. */
export async function drawStroke(page: Page, tool: string, start: Fractions, end: Fractions): Promise<void> {
  await page.getByRole('radio', { name: tool }).click();
  const canvas = page.getByRole('img', { name: 'Photo to draw on' });
  const { width, height } = await canvas.evaluate((element) => element.getBoundingClientRect());
  const scalePoint = ([x, y]: Fractions): { x: number; y: number } => ({ x: x * width, y: y * height });
  await canvas.dragTo(canvas, { sourcePosition: scalePoint(start), targetPosition: scalePoint(end) });
}
