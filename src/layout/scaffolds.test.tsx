import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setOnline, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { renderWithProviders } from '@tests/render';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';

import { countDevicesOptions, listDevicesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { Text } from '@/components/Text';

import { DetailScaffold } from './DetailScaffold';
import { ListScaffold } from './ListScaffold';

function DeviceList() {
  const query = useInfiniteQuery({
    ...listDevicesInfiniteOptions(),
    ...CURSOR_PAGING,
    select: flattenPages,
    retry: false,
  });
  return (
    <ListScaffold
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={{ icon: Inbox, title: 'No devices' }}
    />
  );
}

function DeviceSummary() {
  return (
    <DetailScaffold
      query={useQuery({ ...countDevicesOptions(), retry: false })}
      renderFooter={() => <Text>Footer</Text>}
    >
      {({ pending }) => <Text>{pending} pending</Text>}
    </DetailScaffold>
  );
}

const buildPage = (id: string, nextCursor: string | null = null) => ({ items: [{ id }], nextCursor });

describe('ListScaffold', () => {
  test('shows a skeleton and then the empty state', async () => {
    const app = await startSignedInEngine();
    app.server.on('GET /devices', () => ({ items: [], nextCursor: null }));

    renderWithProviders(<DeviceList />, app);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(await screen.findByText('No devices')).toBeOnTheScreen();
  });

  test('loads the rows when the user retries after an error', async () => {
    const app = await startSignedInEngine();
    app.server.on('GET /devices', () => refuse(503, 'unavailable'));
    renderWithProviders(<DeviceList />, app);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    app.server.on('GET /devices', () => buildPage('Pixel 9'));
    fireEvent.press(retryButton);

    expect(await screen.findByText('Pixel 9')).toBeOnTheScreen();
  });

  test('loads the next page when the end is in view', async () => {
    const app = await startSignedInEngine();
    app.server.on('GET /devices', ({ query }) =>
      query.cursor ? buildPage('iPhone 16') : buildPage('Pixel 9', 'next'),
    );

    renderWithProviders(<DeviceList />, app);

    expect(await screen.findByText('iPhone 16')).toBeOnTheScreen();
  });

  test('keeps the rows under a banner when the phone goes offline', async () => {
    const app = await startSignedInEngine();
    app.server.on('GET /devices', () => buildPage('Pixel 9'));
    renderWithProviders(<DeviceList />, app);
    await screen.findByText('Pixel 9');

    await act(async () => setOnline(false));

    expect(screen.getByText('You’re offline. Showing what’s saved.')).toBeOnTheScreen();
    expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
  });

  test('ignores a late layout event of a row that has been removed', async () => {
    const app = await startSignedInEngine();
    app.server.on('GET /devices', () => buildPage('Pixel 9'));
    renderWithProviders(<DeviceList />, app);
    await screen.findByText('Pixel 9');
    const cell = screen.UNSAFE_getAllByType(View).find(({ props }) => props.onLayout && props.style?.top === 0);
    const { onLayout } = cell!.props;

    app.server.on('GET /devices', () => ({ items: [], nextCursor: null }));
    await act(() => app.account.queryClient.invalidateQueries());
    await screen.findByText('No devices');

    expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
  });

  test('explains that a list without a saved copy needs a connection', async () => {
    const app = await startSignedInEngine();
    setOnline(false);

    renderWithProviders(<DeviceList />, app);

    expect(await screen.findByText(/isn’t saved on your phone yet/)).toBeOnTheScreen();
  });
});

describe('DetailScaffold', () => {
  async function refetchWithStatus(status: number) {
    const app = await startSignedInEngine();
    app.server.on('GET /devices/counts', () => ({ pending: 2 }));
    renderWithProviders(<DeviceSummary />, app);
    await screen.findByText('2 pending');
    app.server.on('GET /devices/counts', () => refuse(status, 'refused'));
    await act(() => app.account.queryClient.invalidateQueries());
  }

  test.each([403, 404])('replaces the cached record and its footer after a %d', async (status) => {
    await refetchWithStatus(status);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText(/2 pending|Footer/)).toBeNull();
  });

  test('keeps the cached record when a refresh fails', async () => {
    await refetchWithStatus(503);

    expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByText('2 pending')).toBeOnTheScreen();
  });
});
