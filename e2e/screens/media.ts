import type { Page } from '@playwright/test';

import { defineScreens } from '../screenshots/defineScreens';
import { pressButton } from '../support/buttons';
import { drawStroke, openCamera, startRecording } from '../support/capture';

const route = 'reports/write?type=adhoc';

async function takePhotos(page: Page): Promise<void> {
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take photo');
}

async function markUpPhoto(page: Page): Promise<void> {
  await takePhotos(page);
  await startRecording(page);
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Next (3)');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Crushed corner, bay C');
  await pressButton(page, 'Mark up');
  await drawStroke(page, 'Arrow', [0.2, 0.2], [0.5, 0.45]);
  await drawStroke(page, 'Circle', [0.5, 0.42], [0.88, 0.72]);
}

async function reviewCaptures(page: Page): Promise<void> {
  await markUpPhoto(page);
  await pressButton(page, 'Done');
}

async function openAttachmentActions(page: Page): Promise<void> {
  await reviewCaptures(page);
  await pressButton(page, 'Attach 3 items');
  await pressButton(page, 'Crushed corner, bay C');
}

async function grantOnly(page: Page, permissions: string[]): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions(permissions);
}

defineScreens('media', [
  { name: 'source-sheet', route, buttons: ['Attach a file'] },
  { name: 'camera', route, prepare: takePhotos },
  {
    name: 'recording-muted',
    route,
    async prepare(page) {
      await grantOnly(page, ['camera']);
      await openCamera(page);
      await startRecording(page);
    },
  },
  {
    name: 'camera-refused',
    route,
    async prepare(page) {
      await grantOnly(page, []);
      await pressButton(page, 'Take a photo or video');
    },
  },
  { name: 'markup', route, prepare: markUpPhoto },
  { name: 'review', route, prepare: reviewCaptures },
  { name: 'attachment-actions', route, prepare: openAttachmentActions },
  {
    name: 'viewer',
    route,
    async prepare(page) {
      await openAttachmentActions(page);
      await pressButton(page, 'View');
    },
  },
  {
    name: 'caption-sheet',
    route,
    async prepare(page) {
      await openAttachmentActions(page);
      await pressButton(page, 'Edit caption');
    },
  },
  {
    name: 'remove-photo',
    route,
    async prepare(page) {
      await takePhotos(page);
      await pressButton(page, 'Next (2)');
    },
    buttons: ['Delete'],
  },
  { name: 'discard-captures', route, prepare: takePhotos, buttons: ['Close'] },
]);
