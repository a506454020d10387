import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDirectory } from '@tests/directory';
import { restartEngine, setOnline, startSignedInEngine } from '@tests/engine';
import { installFakeServer } from '@tests/fakeServer';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';
import { act } from 'react';

import { useComments } from '@/services/comments';

import { CommentComposer } from './CommentComposer';
import { CommentThread } from './CommentThread';

const TARGET = { targetType: 'report', targetId: 'report-1' } as const;

function buildComment(text: string, author = { id: 'mina', name: 'Mina Kim' }) {
  return { id: text, author, text, mentionLabels: [], createdAt: '2027-01-08T09:00:00Z', editedAt: null };
}

function Discussion() {
  return (
    <>
      <CommentThread thread={useComments(TARGET)} />
      <CommentComposer target={TARGET} />
    </>
  );
}

async function renderDiscussion(pages = [[buildComment('First')]]) {
  const server = installFakeServer();
  server.on('GET /directory', buildDirectory);
  server.on('GET /comments', ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    return { items: pages[pageIndex], nextCursor: pageIndex + 1 < pages.length ? String(pageIndex + 1) : null };
  });
  server.on('POST /comments', ({ body }) => body);
  server.on('PATCH /comments/:id', ({ body }) => body);
  const app = await startSignedInEngine({ server });
  renderWithProviders(<Discussion />, app);
  await screen.findAllByRole('button', { name: /^Options for/ });
  return app;
}

const typeComment = (text: string) => fireEvent.changeText(screen.getByLabelText('Add a comment'), text);

test('of two members named Kim, only the selected one is mentioned', async () => {
  const { server } = await renderDiscussion();

  typeComment('Thanks @Kim');
  await pressButton(/^Mention Daniel Kim/);
  await pressButton('Send');

  await waitFor(() =>
    expect(server.getRequests('POST /comments')[0]?.body).toMatchObject({
      text: 'Thanks @Daniel Kim',
      mentions: ['daniel'],
    }),
  );
});

test('a comment written offline shows at once as waiting', async () => {
  await renderDiscussion();
  act(() => setOnline(false));

  typeComment('On my way');
  await pressButton('Send');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('On my way')).toBeOnTheScreen();
});

test('unsent text is restored after a restart', async () => {
  const app = await renderDiscussion();
  typeComment('Half a thought');
  screen.unmount();

  renderWithProviders(<Discussion />, await restartEngine(app));

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a comment past the length limit cannot be sent', async () => {
  await renderDiscussion();

  typeComment('a'.repeat(10_001));

  expect(screen.getByText('Use 10,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('earlier comments load above the later ones', async () => {
  await renderDiscussion([[buildComment('Comment 2')], [buildComment('Comment 1')]]);

  await pressButton('Show earlier comments');

  await screen.findByText('Comment 1');
  expect(screen.getAllByText(/^Comment/)[0]).toHaveTextContent('Comment 1');
});

test('the author edits a comment', async () => {
  const { server } = await renderDiscussion([[buildComment('Tpyo', { id: 'member-1', name: 'Jun Park' })]]);

  await pressButton(/^Options for/);
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Tpyo'), 'Typo');
  await pressButton('Save');

  await waitFor(() => expect(server.getRequests('PATCH /comments/:id')[0]?.body).toMatchObject({ text: 'Typo' }));
});

test("another member's comment cannot be edited or deleted", async () => {
  await renderDiscussion();

  await pressButton(/^Options for/);

  await screen.findByRole('button', { name: 'Copy' });
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});
