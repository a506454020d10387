import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';

import type { AttachmentView } from '@/api/generated';
import { Button } from '@/components/Button';
import { AttachmentStrip } from '@/components/media/AttachmentStrip';
import { useAttachmentPicker } from '@/modals/useAttachmentPicker';
import type { RootParams } from '@/navigation/types';
import type { PlatformAdapters } from '@/platform/adapters';
import { CaptureScreen } from '@/screens/media/CaptureScreen';

import { restartEngine, type SignedInApp, startSignedInEngine } from './engine';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeTransferAdapter } from './fakeFiles';
import { renderWithProviders } from './render';

type Drafts = { openDraftId: 'first' | 'second'; first: AttachmentView[]; second: AttachmentView[] };

const Stack = createNativeStackNavigator<RootParams>();

/** Renders a minimal editor that can show either of two drafts, in a stack with the real capture screen. */
function renderEditorStack(app: SignedInApp) {
  const drafts = createStore<Drafts>(() => ({ openDraftId: 'first', first: [], second: [] }));

  function EditorScreen() {
    const openDraftId = useStore(drafts, (state) => state.openDraftId);
    const attachments = useStore(drafts, (state) => state[openDraftId]);
    const updateAttachments = (update: (current: AttachmentView[]) => AttachmentView[]) =>
      drafts.setState((state) => ({ [openDraftId]: update(state[openDraftId]) }));
    const picker = useAttachmentPicker({
      owner: { type: 'report', id: openDraftId },
      attachments,
      onAttach: (added) => updateAttachments((current) => [...current, ...added]),
    });
    return (
      <>
        <Button label="Open sheet" onPress={picker.openSheet} />
        <Button label="Open camera" onPress={picker.openCamera} />
        <Button label="Open library" onPress={picker.openLibrary} />
        <Button label="Open files" onPress={picker.openFiles} />
        <AttachmentStrip attachments={attachments} onChange={updateAttachments} onAdd={picker.openSheet} />
      </>
    );
  }

  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={EditorScreen} />
      <Stack.Screen name="Capture" component={CaptureScreen} />
    </Stack.Navigator>,
    app,
  );
  return { ...app, drafts };
}

export async function renderAttachmentEditor(adapters: Partial<PlatformAdapters> = {}) {
  const transfer = createFakeTransferAdapter();
  const app = await startSignedInEngine({ platform: createFakeAdapters({ transfer, ...adapters }) });
  return { ...renderEditorStack(app), transfer };
}

/** Launches the app again, with empty drafts. */
export async function restartAttachmentEditor(app: SignedInApp) {
  await screen.unmountAsync();
  return renderEditorStack(await restartEngine(app));
}
