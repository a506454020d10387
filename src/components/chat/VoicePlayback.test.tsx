import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { setOnline, startSignedInEngine } from '@tests/engine';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';

import { describePickedFile } from '@/sync/uploads/upload';

import { VoiceClip } from './VoiceClip';
import { VoicePlaybackProvider } from './VoicePlayback';

const Stack = createNativeStackNavigator();
const CLIPS = [5, 9].map((durationSec) =>
  describePickedFile({ uri: '', name: 'voice.m4a', mime: 'audio/mp4', durationSec }, `clip-${durationSec}`, 1000),
);

function ClipList() {
  return (
    <VoicePlaybackProvider>
      {CLIPS.map((clip) => (
        <VoiceClip key={clip.id} clip={clip} isOwn={false} onLongPress={jest.fn()} />
      ))}
    </VoicePlaybackProvider>
  );
}

test('a clip that was played once plays again offline without a download', async () => {
  const app = await startSignedInEngine();
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Room" component={ClipList} />
    </Stack.Navigator>,
    app,
  );
  await pressButton(/0:05/);
  await pressButton(/0:09/);

  await act(async () => setOnline(false));
  await pressButton(/0:05/);

  expect(app.platform.transfer.downloadFile).toHaveBeenCalledTimes(CLIPS.length);
  expect(screen.queryByText(/Couldn’t play/)).toBeNull();
});
