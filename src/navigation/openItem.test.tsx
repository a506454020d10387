import { render, screen } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';

import { App } from '@/App';

test('the notification that launched the app opens its item once navigation is ready', async () => {
  const { engine, platform } = await startSignedInEngine();
  jest.mocked(platform.notificationTray.onOpen).mockImplementation((handleOpen) => {
    handleOpen({ sourceType: 'device', sourceId: 'device-1' });
    return () => {};
  });

  render(<App engine={engine} />);

  expect(await screen.findByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
});
