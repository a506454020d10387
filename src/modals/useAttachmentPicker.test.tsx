import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '@tests/press';
import { renderAttachmentEditor } from '@tests/renderAttachmentEditor';
import { getDocumentAsync, type DocumentPickerResult } from 'expo-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function buildSelection(...sizes: number[]): DocumentPickerResult {
  const assets = sizes.map((size, index) => ({
    uri: `file:///picked?size=${size}`,
    name: `quote-${index + 1}.pdf`,
    mimeType: 'application/pdf',
    lastModified: 0,
  }));
  return { canceled: false, assets };
}

async function attachFiles(...sizes: number[]) {
  jest.mocked(getDocumentAsync).mockResolvedValue(buildSelection(...sizes));
  const app = await renderAttachmentEditor();
  await pressButton('Open files');
  await screen.findByText(/^Attachments/);
  return app;
}

test('gives files to the draft that opened the picker, although another draft is open when they arrive', async () => {
  let finishPicking = (_result: DocumentPickerResult) => {};
  jest.mocked(getDocumentAsync).mockReturnValue(new Promise((resolve) => (finishPicking = resolve)));
  const { drafts } = await renderAttachmentEditor();
  await pressButton('Open files');

  await act(async () => drafts.setState({ openDraftId: 'second' }));
  await act(async () => finishPicking(buildSelection(1000)));

  await waitFor(() => expect(drafts.getState()).toMatchObject({ first: [{ name: 'quote-1.pdf' }], second: [] }));
});

test('an upload that completes while another draft is open leaves that draft unchanged', async () => {
  const { drafts, transfer } = await attachFiles(1000);

  await act(async () => drafts.setState({ openDraftId: 'second' }));
  await act(async () => transfer.uploads[0]!.respond(201, {}));

  expect(drafts.getState()).toMatchObject({ first: [{ name: 'quote-1.pdf' }], second: [] });
  expect(screen.queryByText(/^Attachments/)).toBeNull();
});

test('refuses a file over the size limit by name and attaches the others', async () => {
  const { drafts } = await attachFiles(104_857_601, 1000);

  expect(screen.getByText('quote-1.pdf is over the 100 MB limit.')).toBeOnTheScreen();
  expect(drafts.getState().first).toMatchObject([{ name: 'quote-2.pdf' }]);
});

test('attaches the first 50 files and names the limit', async () => {
  const { drafts } = await attachFiles(...Array(51).fill(1000));

  expect(screen.getByText('You can attach up to 50 files.')).toBeOnTheScreen();
  expect(drafts.getState().first).toHaveLength(50);
});

describe('AttachmentStrip', () => {
  test('shows the progress of each file', async () => {
    const { transfer } = await attachFiles(1000, 1000);

    await act(async () => transfer.uploads[1]!.onProgress(400, 1000));

    expect(screen.getByRole('button', { name: 'Cancel upload of quote-1.pdf, 0% done' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Cancel upload of quote-2.pdf, 40% done' })).toBeVisible();
  });

  test('counts the uploaded files', async () => {
    const { transfer } = await attachFiles(1000, 1000);

    await act(async () => transfer.uploads[0]!.respond(201, {}));

    expect(await screen.findByText('Attachments · 1 of 2 uploaded')).toBeVisible();
  });

  test('cancels an upload and retries it', async () => {
    const { transfer } = await attachFiles(1000);

    await pressButton(/^Cancel upload of quote-1.pdf/);
    await pressButton('Retry upload of quote-1.pdf');

    await waitFor(() => expect(transfer.uploads.map(({ signal }) => signal.aborted)).toEqual([true, false]));
  });

  test('removes an attachment from the draft and the upload queue', async () => {
    const { account, drafts } = await attachFiles(1000);

    await pressButton('quote-1.pdf');
    await pressButton('Remove');

    expect(drafts.getState().first).toEqual([]);
    await waitFor(() => expect(account.uploads.state.getState()).toEqual({}));
  });
});
