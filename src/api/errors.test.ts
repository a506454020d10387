import { installFakeServer, NO_RESPONSE, refuse, respondWith } from '@tests/fakeServer';

import { applyFieldErrors, isRetryableError, toApiFailure } from './errors';
import { getAccount } from './generated';
import { createHttpClient } from './http';

function getRequestError(response: unknown): Promise<unknown> {
  installFakeServer().on('GET /me', () => response);
  return getAccount({ axios: createHttpClient('https://crewday.test') }).catch((error) => error);
}

test("keeps the server's code, message and details", async () => {
  const error = await getRequestError(refuse(409, 'daily_report_exists', { details: { reportId: 'a' } }));

  expect(toApiFailure(error)).toMatchObject({
    status: 409,
    code: 'daily_report_exists',
    message: 'Message for daily_report_exists',
    details: { reportId: 'a' },
  });
});

test.each([
  [413, 'request_too_large', false],
  [502, 'server_unavailable', true],
  [403, 'unexpected_response', false],
  [200, 'unexpected_response', true],
])('an HTML page with status %d is %s with isRetryable=%s', async (status, code, isRetryable) => {
  const error = await getRequestError(respondWith(status, '<html>nginx</html>'));

  expect(toApiFailure(error)).toMatchObject({ code, message: expect.not.stringContaining('nginx') });
  expect(isRetryableError(error)).toBe(isRetryable);
});

test('a request without a response is unreachable', async () => {
  expect(toApiFailure(await getRequestError(NO_RESPONSE))).toMatchObject({ status: null, code: 'unreachable' });
});

test('applyFieldErrors sets only the fields that the form has', async () => {
  const error = await getRequestError(refuse(422, 'invalid', { fieldErrors: { title: 'Too long', other: 'Unknown' } }));
  const form = { getValues: jest.fn().mockReturnValue({ title: '' }), setError: jest.fn() };

  applyFieldErrors(error, form);

  expect(form.setError.mock.calls).toEqual([['title', { type: 'server', message: 'Too long' }]]);
});
