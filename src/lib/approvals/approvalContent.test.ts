import {
  type ApprovalContent,
  approvalSchema,
  buildBlankContent,
  changeStartDate,
  toFormDetails,
} from './approvalContent';

function buildContent(fields: Partial<ApprovalContent>) {
  return { ...buildBlankContent('general', 'USD'), title: 'Batteries', approverIds: ['mina'], ...fields };
}

function findIssues(fields: Partial<ApprovalContent>) {
  return approvalSchema.safeParse(buildContent(fields)).error?.issues ?? [];
}

test.each<[Partial<ApprovalContent>, string[]]>([
  [{}, []],
  [{ title: ' ', approverIds: [] }, ['title', 'approverIds']],
  [{ formType: 'leave' }, ['startDate', 'endDate']],
  [{ formType: 'expense' }, ['amount']],
  [{ formType: 'purchase', amount: '1,250.50' }, []],
])('content with %j has errors in %j', (fields, expectedFields) => {
  expect(findIssues(fields).flatMap(({ path }) => path)).toEqual(expectedFields);
});

test('the error for a fraction of a won names the currency', () => {
  const [issue] = findIssues({ formType: 'expense', amount: '10.5', currency: 'KRW' });

  expect(issue?.message).toBe('KRW amounts have no decimal places.');
});

test('toFormDetails omits the values of another form type', () => {
  const content = buildContent({ formType: 'expense', amount: '1,250.50', startDate: '2027-02-01' });

  expect(toFormDetails(content)).toEqual({ amount: '1250.50', currency: 'USD', startDate: null, endDate: null });
});

test.each([
  [null, '2027-02-03'],
  ['2027-02-02', '2027-02-03'],
  ['2027-02-05', '2027-02-05'],
])('a start date of 2027-02-03 changes the end date %s to %s', (endDate, expectedEndDate) => {
  expect(changeStartDate({ startDate: null, endDate }, '2027-02-03').endDate).toBe(expectedEndDate);
});
