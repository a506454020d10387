import { buildOverview, buildReportContent } from '@tests/reports';

import { buildNewReport, buildReportSchema, changeReportKind, type ReportContent } from './reportContent';

const TEMPLATE = '<h3>Checks</h3><ul data-type="taskList"><li data-checked="false"><p>Fire doors</p></li></ul>';

function listInvalidFields(fields: Partial<ReportContent>) {
  const { error } = buildReportSchema({ template: TEMPLATE, isDuplicate: false }).safeParse(buildReportContent(fields));
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test('the default title follows the date', () => {
  const content = buildNewReport({ type: 'daily', date: '2020-03-02' }, buildOverview());

  expect(changeReportKind(content, { date: '2020-03-01' }).title).toBe('Daily report, Mar 1, 2020');
});

test("the author's own title stays when the type changes", () => {
  expect(changeReportKind(buildReportContent({ title: 'Stock freeze' }), { type: 'adhoc' }).title).toBe('Stock freeze');
});

test('an untouched template cannot be submitted', () => {
  expect(listInvalidFields({ body: TEMPLATE })).toEqual(['body']);
});

test('checking an item of a template is enough to submit', () => {
  expect(listInvalidFields({ body: TEMPLATE.replace('false', 'true') })).toEqual([]);
});

test('every missing field is reported at once', () => {
  expect(listInvalidFields({ title: ' ', recipientIds: [], body: '<p></p>' })).toEqual([
    'title',
    'recipientIds',
    'body',
  ]);
});
