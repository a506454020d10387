import { act, waitFor } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { renderHookWithProviders } from '@tests/render';
import { queueFile } from '@tests/uploads';

import { useImageSource, usePlaybackSource } from './fileSources';

test('a photo is shown from the phone while it is queued and from the server afterwards', async () => {
  const app = await startSignedInEngine();
  const id = await queueFile(app);
  const { result } = renderHookWithProviders(() => useImageSource(id, 'thumbnail'), app);
  expect(result.current?.uri).toMatch(/^file:/);

  await act(() => app.account.uploads.removeUploads([id]));

  expect(result.current).toMatchObject({
    uri: `https://crewday.test/files/${id}/thumbnail`,
    headers: { Authorization: 'Bearer token-1' },
    cacheKey: `/files/${id}/thumbnail`,
  });
});

test('a stored video is streamed with the session token', async () => {
  const { result } = renderHookWithProviders(() => usePlaybackSource('file-1'), await startSignedInEngine());

  await waitFor(() =>
    expect(result.current.source).toMatchObject({
      uri: 'https://crewday.test/files/file-1/stream.mp4',
      headers: { Authorization: 'Bearer token-1' },
    }),
  );
});
