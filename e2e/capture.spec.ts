import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createReport, getReport } from '@/api/generated';

import { type AppDriver, expect, test as baseTest } from './fixtures';
import { pressButton } from './support/buttons';
import { drawStroke, openCamera, startRecording } from './support/capture';

type DraftReport = {
  /** The author's app, with the draft open in the editor. */
  app: AppDriver;
  /** Waits until the server has the submitted report, and opens it as its recipient. */
  openAsRecipient: () => Promise<Page>;
};

const test = baseTest.extend<{ draft: DraftReport }>({
  draft: async ({ organization, openApp }, provide) => {
    const author = await organization.createMember('Jun Park');
    const { client } = author;
    const { data: report } = await createReport({
      client,
      body: {
        type: 'adhoc',
        date: '2025-03-03',
        title: 'Dock 3',
        body: '<p>The leveler is bent.</p>',
        recipientIds: [organization.admin.id],
        state: 'draft',
      },
    });
    const getState = async () => (await getReport({ client, path: { id: report.id } })).data.state;
    await provide({
      app: await openApp(author, { route: { name: 'ReportEditor', params: { reportId: report.id } } }),
      async openAsRecipient() {
        await expect.poll(getState).toBe('submitted');
        return (await openApp(organization.admin, { route: `reports/${report.id}` })).page;
      },
    });
  },
});

/** Answers the next file chooser with a black 3,200 by 2,400 JPEG. */
async function chooseBlackPhoto(page: Page, buttonName: string) {
  const base64 = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 })
      .toDataURL('image/jpeg')
      .replace(/^.*,/, ''),
  );
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles({ name: 'bay.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') });
}

/** Saves the photo in the viewer, and returns its size and whether it is red at each of `points` (in fractions). */
async function inspectSavedPhoto(page: Page, points: [number, number][]) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save to device');
  const dataUrl = `data:image/jpeg;base64,${await readFile(await (await download).path(), 'base64')}`;
  return page.evaluate(
    async ({ dataUrl, points }) => {
      const bitmap = await createImageBitmap(await (await fetch(dataUrl)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const isRed = points.map(([x, y]) => {
        const [red, green] = context.getImageData(x * width, y * height, 1, 1).data;
        return red! > 200 && green! < 100;
      });
      return { width, height, isRed };
    },
    { dataUrl, points },
  );
}

test('the recipient gets a resized photo with its markup, without an undone stroke', async ({ draft }) => {
  const { page } = draft.app;
  await chooseBlackPhoto(page, 'Choose photos or videos');
  await pressButton(page, 'Mark up');
  await drawStroke(page, 'Arrow', [0.1, 0.25], [0.9, 0.25]);
  await drawStroke(page, 'Pen', [0.1, 0.75], [0.9, 0.75]);
  await pressButton(page, 'Undo');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Crushed corner');
  await pressButton(page, 'Attach 1 item');
  await pressButton(page, 'Submit');

  const recipientPage = await draft.openAsRecipient();
  await pressButton(recipientPage, 'Crushed corner');

  const photo = await inspectSavedPhoto(recipientPage, [
    [0.5, 0.25],
    [0.5, 0.75],
  ]);
  expect(photo).toEqual({ width: 2560, height: 1920, isRed: [true, false] });
});

test('a photo and a video captured offline survive a restart, and the recipient plays them', async ({ draft }) => {
  const { app } = draft;
  await expect(app.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Dock 3');
  await app.goOffline();
  await openCamera(app.page);
  await pressButton(app.page, 'Take photo');
  await startRecording(app.page);
  await pressButton(app.page, 'Stop recording');
  await pressButton(app.page, 'Next (2)');
  await pressButton(app.page, 'Attach 2 items');
  await expect(app.page.getByText('Attachments · 0 of 2 uploaded')).toBeVisible();
  await pressButton(app.page, 'Submit');
  await expect(app.page.getByRole('textbox', { name: 'Title' })).toBeHidden();

  await app.restart();
  await app.goOnline();

  const page = await draft.openAsRecipient();
  await pressButton(page, 'Photo');
  const photo = page.getByRole('img', { name: 'Photo', exact: true });
  await expect
    .poll(() =>
      photo
        .locator('img[src^="blob:"]')
        .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth)),
    )
    .toContain(640);
  await photo.dragTo(photo, { sourcePosition: { x: 370, y: 400 }, targetPosition: { x: 20, y: 400 }, steps: 10 });
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(1);
});

test('with the camera refused, a photo can still be attached from the library', async ({ draft }) => {
  const { page } = draft.app;
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);

  await pressButton(page, 'Take a photo or video');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await chooseBlackPhoto(page, 'Choose from library');
  await page.getByRole('checkbox', { name: 'Original quality' }).click();
  await pressButton(page, 'Attach 1 item');

  await expect(page.getByText('Attachments · 1', { exact: true })).toBeVisible();
});

test('captures that are not attached survive a restart, and Home offers them back', async ({ draft }) => {
  const { app } = draft;
  await openCamera(app.page);
  await pressButton(app.page, 'Take photo');
  await expect(app.page.getByRole('button', { name: 'Next (1)' })).toBeVisible();

  await app.restart();
  await pressButton(app.page, 'Review');
  await app.page.getByRole('button', { name: 'Write a report' }).click();
  await expect(app.page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await pressButton(app.page, 'Review');
  await pressButton(app.page, 'Attach 1 item');

  await expect(app.page.getByText('Attachments · 1', { exact: true })).toBeVisible();
});
