import { act } from '@testing-library/react-native';

import { approveDeviceMutation, listDevicesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useToastStore } from '@/stores/toast';
import { advanceTime } from '@tests/async';
import { setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { renderHookWithProviders } from '@tests/render';

import { useOnlineMutation } from './useOnlineMutation';

const APPROVE_ROUTE = 'POST /devices/:id/approve';

let app: SignedInApp;

async function approveDevice() {
  const useApproval = () => useOnlineMutation({ ...approveDeviceMutation(), invalidates: ['devices'] });
  const { result } = renderHookWithProviders(useApproval, app);
  result.current.mutate({ path: { id: 'device-2' } });
  await act(() => advanceTime(100));
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
  await advanceTime();
});

test('offline it says that a connection is needed', async () => {
  setOnline(false);

  await approveDevice();
  await advanceTime();

  expect(useToastStore.getState().toast?.message).toContain('needs a connection');
});

test('a write that failed offline is not sent after reconnecting', async () => {
  setOnline(false);
  await approveDevice();

  setOnline(true);
  await advanceTime(60_000);

  expect(app.server.getRequests(APPROVE_ROUTE)).toEqual([]);
});

test("a refusal shows the server's message", async () => {
  app.server.on(APPROVE_ROUTE, () => refuse(409, 'device_not_pending'));

  await approveDevice();

  expect(useToastStore.getState().toast?.message).toBe('Message for device_not_pending');
});

test('a success invalidates its tags', async () => {
  app.server.on(APPROVE_ROUTE, () => ({}));
  app.account.queryClient.setQueryData(listDevicesQueryKey(), { items: [] });

  await approveDevice();

  expect(app.account.queryClient.getQueryState(listDevicesQueryKey())?.isInvalidated).toBe(true);
});
