import { buildReport } from '@tests/reports';

import type { AttachmentView } from '@/api/generated/types.gen';

import { buildReportDocument } from './reportDocument';

test('markup in a title, caption or file name stays text', () => {
  const attachments = [
    { id: 'photo', name: 'a.jpg', caption: '<script>' },
    { id: 'file', name: '<script>.pdf', caption: '' },
  ] as AttachmentView[];

  const html = buildReportDocument(
    buildReport('report-1', { title: '<script>', attachments }),
    new Map([['photo', 'data:,']]),
  );

  expect(html).not.toContain('<script>');
  expect(html).toContain('<figcaption>&lt;script&gt;</figcaption>');
});
