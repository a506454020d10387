import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { advanceTime } from '@tests/async';
import { buildMessage, buildPage, buildRoom, ROOM_ID } from '@tests/chat';
import { buildDirectory, buildMember } from '@tests/directory';
import { type SignedInApp, startSignedInEngine } from '@tests/engine';
import { installFakeServer } from '@tests/fakeServer';
import { renderWithProviders } from '@tests/render';
import { getTransfers, queueFile } from '@tests/uploads';
import type { ReactElement } from 'react';

import { Conversation } from '@/components/chat/Conversation';
import { MessageBody } from '@/components/chat/MessageBody';
import { ListRow } from '@/components/ListRow';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { EMPTY_ROOM_DRAFT } from '@/lib/chat/message';
import { MemberBrowser } from '@/modals/members/MemberBrowser';
import { SearchableOptions } from '@/modals/SearchableOptions';
import { Sheet } from '@/modals/Sheet';
import { SheetRow } from '@/modals/SheetRow';
import { RoomListScreen } from '@/screens/chat/RoomListScreen';
import { OrganizationChartScreen } from '@/screens/organization/OrganizationChartScreen';

/** Wraps the real component in `jest.fn`, which then records the props of each render. */
function mockComponent(modulePath: string, name: string) {
  const actualModule = jest.requireActual(modulePath);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

jest.mock('@/components/chat/MessageBody', () => mockComponent('@/components/chat/MessageBody', 'MessageBody'));
jest.mock('@/components/ListRow', () => mockComponent('@/components/ListRow', 'ListRow'));
jest.mock('@/components/media/UploadOverlay', () => mockComponent('@/components/media/UploadOverlay', 'UploadOverlay'));
jest.mock('@/modals/SheetRow', () => mockComponent('@/modals/SheetRow', 'SheetRow'));

let app: SignedInApp;

function getRenderedProps<Props>(component: (props: Props) => unknown) {
  return jest.mocked(component).mock.calls.map(([props]) => props);
}

const waitUntilIdle = () => act(() => advanceTime(1_000));

/** Renders `element` until it shows `expectedText`, and forgets the renders so far. */
async function renderUntilIdle(element: ReactElement, expectedText: string) {
  renderWithProviders(element, app);
  await screen.findByText(expectedText);
  await waitUntilIdle();
  jest.clearAllMocks();
}

function wrapInSheet(content: ReactElement) {
  return (
    <Sheet isOpen onClose={jest.fn()} size="tall" title="Choose">
      {content}
    </Sheet>
  );
}

const typeText = (placeholder: string | RegExp, text: string) =>
  fireEventAsync.changeText(screen.getByPlaceholderText(placeholder), text);

async function receiveMessage(sequence: number) {
  act(() => app.server.emit('message.new', buildMessage(sequence)));
  await waitUntilIdle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  const server = installFakeServer();
  const room = buildRoom({ lastSequence: 4, changeSequence: 4, readSequence: 4 });
  const otherRoom = buildRoom({ id: 'room-2', name: 'Drivers', lastMessageAt: '2027-01-08T11:30:00Z' });
  server.on('GET /directory', buildDirectory);
  server.on('GET /rooms', () => ({ items: [otherRoom, room], nextCursor: null }));
  server.on('GET /rooms/:id', () => ({ ...room, members: [] }));
  server.on('GET /rooms/:id/messages', () => buildPage(1, 4));
  app = await startSignedInEngine({ server });
  await advanceTime();
});

describe('a keystroke renders no row', () => {
  test('in a conversation', async () => {
    await renderUntilIdle(<Conversation roomId={ROOM_ID} />, 'Line 4');

    await typeText('Message', 'O');

    expect(MessageBody).toHaveBeenCalledTimes(0);
  });

  test('in the organization chart, until typing pauses', async () => {
    await renderUntilIdle(<OrganizationChartScreen />, 'Operations');

    await typeText(/^Name, title/, 'K');

    expect(ListRow).toHaveBeenCalledTimes(0);
  });

  test('in the member picker, if the matches stay the same', async () => {
    await renderUntilIdle(wrapInSheet(<MemberBrowser isMultiple selectedIds={[]} onToggle={jest.fn()} />), 'Mina Kim');
    await typeText(/^Name, title/, 'Ki');
    jest.clearAllMocks();

    await typeText(/^Name, title/, 'Kim');

    expect(SheetRow).toHaveBeenCalledTimes(0);
  });

  test('in an option picker, if the matches stay the same', async () => {
    const options = [{ value: 'KR', label: 'Korea' }];
    const picker = <SearchableOptions placeholder="Country" options={options} value="KR" onChange={jest.fn()} />;
    await renderUntilIdle(wrapInSheet(picker), 'Korea');

    await typeText('Country', 'K');

    expect(SheetRow).toHaveBeenCalledTimes(0);
  });
});

describe('a new message renders only its row', () => {
  test('in a conversation', async () => {
    await renderUntilIdle(<Conversation roomId={ROOM_ID} />, 'Line 4');

    await receiveMessage(5);

    expect(getRenderedProps(MessageBody).map(({ message }) => message.text)).toEqual(['Line 5']);
  });

  test('in the room list', async () => {
    await renderUntilIdle(<RoomListScreen />, 'Drivers');

    await receiveMessage(5);

    expect(getRenderedProps(ListRow).map(({ title }) => title)).toEqual(['Shift leads']);
  });
});

describe('in a composer with two uploads', () => {
  let firstFileId: string;

  beforeEach(async () => {
    const owner = { type: 'room', id: ROOM_ID } as const;
    firstFileId = await queueFile(app, { owner });
    await queueFile(app, { owner });
    const attachments = Object.values(app.account.uploads.state.getState()).map(({ file }) => file);
    app.account.values.store.setState({ [`roomDraft.${ROOM_ID}`]: { ...EMPTY_ROOM_DRAFT, attachments } });
    await renderUntilIdle(<Conversation roomId={ROOM_ID} />, 'Attachments · 0 of 2 uploaded');
  });

  test('a keystroke renders no attachment', async () => {
    await typeText('Message', 'O');

    expect(UploadOverlay).toHaveBeenCalledTimes(0);
  });

  test('progress renders only its attachment', () => {
    act(() => getTransfers(app)[0]!.onProgress(1, 2));

    expect(getRenderedProps(UploadOverlay).map(({ attachment }) => attachment.id)).toEqual([firstFileId]);
    expect(MessageBody).toHaveBeenCalledTimes(0);
  });
});

test('a list of 10,000 members mounts only the rows near the viewport', async () => {
  const members = Array.from({ length: 10_000 }, (_, index) => buildMember(`colleague-${index}`, `Colleague ${index}`));
  app.account.queryClient.setQueryData(app.account.directoryFile.queryOptions.queryKey, { departments: [], members });

  await renderUntilIdle(<OrganizationChartScreen />, 'Colleague 0');

  expect(screen.getAllByText(/^Colleague \d/).length).toBeLessThan(30);
});
