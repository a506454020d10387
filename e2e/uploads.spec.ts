import { randomBytes } from 'node:crypto';

import { downloadFile, getReport } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { createReportDraft, submitWithFiles } from './support/uploads';

test('a large upload that is cut midway resumes after a restart and repeats one chunk', async ({
  organization,
  openApp,
}) => {
  const author = await organization.createMember('Jun Park');
  const recipient = organization.admin;
  const reportId = await createReportDraft(author.client, recipient.id);
  // Random bytes could start with the signature of a video.
  const content = Buffer.from(randomBytes(5 * 1024 * 1024).toString('hex'));
  const app = await openApp(author, { route: { name: 'ReportEditor', params: { reportId } } });
  const { page } = app;
  const sentChunkIndexes: string[] = [];
  page.on('request', (request) => sentChunkIndexes.push(...(/(?<=\/chunks\/)\d+$/.exec(request.url()) ?? [])));

  // The second chunk stays in flight until the connection is cut.
  await page.route('**/chunks/1', () => undefined, { times: 1 });
  await submitWithFiles(page, [{ name: 'Scanner log.txt', mimeType: 'text/plain', buffer: content }]);
  await expect.poll(() => sentChunkIndexes).toEqual(['0', '1']);
  await app.goOffline();
  await app.restart();
  await pressButton(page, 'View');
  await expect(page.getByText('Waiting · 10 MB')).toBeVisible();
  await app.goOnline();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(sentChunkIndexes).toEqual(['0', '1', '1', '2']);
  const { data: report } = await getReport({ client: recipient.client, path: { id: reportId } });
  const download = await downloadFile({
    client: recipient.client,
    path: { id: report.fileIds[0]! },
    responseType: 'text',
  });
  expect(content.equals(Buffer.from(String(download.data)))).toBe(true);
});
