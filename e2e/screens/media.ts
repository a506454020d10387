import type { Page } from '@playwright/test';

import { listReports } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import type { AppDriver } from '../support/AppDriver';
import { getButton, pressButton } from '../support/buttons';
import { drawStroke, openCamera, startRecording } from '../support/capture';
import { getEditorBody } from '../support/editor';
import { getServiceUrl } from '../support/serviceUrls';

const route = 'reports/write?type=adhoc';
const CAPTION = 'Crushed corner, bay C';

async function getReportRoute(client: Client): Promise<string> {
  const { data } = await listReports({ client });
  return `reports/${data.items.find(({ videoCount }) => videoCount > 0)?.id}`;
}

async function takePhotos(page: Page): Promise<void> {
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take photo');
}

async function reviewVideo(page: Page): Promise<void> {
  await takePhotos(page);
  await startRecording(page);
  await pressButton(page, 'Stop recording');
  await pressButton(page, /^Item 3/);
}

async function reviewLibraryPhoto(page: Page): Promise<void> {
  await getEditorBody(page).waitFor();
  const buffer = await page.screenshot({ type: 'jpeg' });
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photos or videos');
  await (await chooser).setFiles({ name: 'Bay C.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Attach 1 item').waitFor();
}

async function markUpPhoto(page: Page): Promise<void> {
  await takePhotos(page);
  await pressButton(page, 'Next (2)');
  await page.getByRole('textbox', { name: 'Caption' }).fill(CAPTION);
  await pressButton(page, 'Mark up');
  await drawStroke(page, 'Arrow', [0.2, 0.2], [0.5, 0.45]);
  await drawStroke(page, 'Circle', [0.5, 0.42], [0.88, 0.72]);
}

async function reviewCaptures(page: Page): Promise<void> {
  await markUpPhoto(page);
  await pressButton(page, 'Done');
}

async function attachCaptures(page: Page): Promise<void> {
  await reviewCaptures(page);
  await pressButton(page, 'Attach 2 items');
}

async function uploadCaptures(page: Page): Promise<void> {
  await attachCaptures(page);
  await page.getByText('Attachments · 2', { exact: true }).waitFor();
}

/** The requests are never answered, so the other uploads stay in progress. */
async function cancelFirstUpload(page: Page): Promise<void> {
  await page.route(`${getServiceUrl('api')}/files`, () => undefined);
  await attachCaptures(page);
  await pressButton(page, 'Attach a file');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Files/);
  await (await chooser).setFiles({ name: 'Quote.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(1000) });
  await pressButton(page, /^Cancel upload of Crushed/);
}

async function restartWithCaptures(page: Page, app: AppDriver): Promise<void> {
  await reviewCaptures(page);
  await app.restart();
  await getButton(page, 'Review').waitFor();
}

async function reopenEditorAfterRestart(page: Page, app: AppDriver): Promise<void> {
  await restartWithCaptures(page, app);
  await app.navigate(route);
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
  {
    name: 'camera-failed',
    route,
    async prepare(page) {
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
      });
      await pressButton(page, 'Take a photo or video');
    },
  },
  {
    name: 'library-preparing',
    route,
    async prepare(page) {
      // The file chooser is left open.
      await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose photos or videos')]);
    },
  },
  { name: 'markup', route, prepare: markUpPhoto },
  { name: 'review', route, prepare: reviewCaptures },
  { name: 'review-video', route, prepare: reviewVideo },
  { name: 'attachment-actions', route, prepare: uploadCaptures, buttons: [CAPTION] },
  { name: 'caption-sheet', route, prepare: uploadCaptures, buttons: [CAPTION, 'Edit caption'] },
  { name: 'failed-upload', route, prepare: cancelFirstUpload },
  {
    name: 'failed-upload-actions',
    route,
    async prepare(page) {
      await cancelFirstUpload(page);
      // The Retry button covers the center of the tile.
      await getButton(page, CAPTION).click({ position: { x: 10, y: 10 } });
    },
  },
  {
    name: 'viewer',
    route,
    async prepare(page) {
      await uploadCaptures(page);
      await pressButton(page, CAPTION);
      await pressButton(page, 'View');
    },
  },
  { name: 'viewer-video', route: getReportRoute, prepare: (page) => pressButton(page, /^Video,/) },
  {
    name: 'viewer-video-failed',
    route: getReportRoute,
    async prepare(page) {
      await page.route(`${getServiceUrl('api')}/files/*`, (request) => request.fulfill({ body: 'Not a video' }));
      await pressButton(page, /^Video,/);
    },
  },
  { name: 'recovered-banner', route, prepare: reopenEditorAfterRestart },
  { name: 'recovered-menu', route, prepare: restartWithCaptures, buttons: ['Review'] },
  { name: 'discard-recovered', route, prepare: restartWithCaptures, buttons: ['Review', 'Discard'] },
  { name: 'remove-photo', route, prepare: reviewCaptures, buttons: ['Delete'] },
  { name: 'remove-video', route, prepare: reviewVideo, buttons: ['Delete'] },
  { name: 'discard-selection', route, prepare: reviewLibraryPhoto, buttons: ['Back'] },
  { name: 'discard-captures', route, prepare: takePhotos, buttons: ['Close'] },
]);
