import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDocumentEntry, buildRootFolder } from '@tests/documents';
import { pressButton } from '@tests/press';
import { renderAttachmentEditor } from '@tests/renderAttachmentEditor';

const ENTRY = buildDocumentEntry();

async function renderEditor() {
  const app = await renderAttachmentEditor();
  app.server.on('GET /folders', () => ({ items: [buildRootFolder()], nextCursor: null }));
  app.server.on('GET /folders/:id/entries', () => ({ items: [ENTRY], nextCursor: null }));
  return app;
}

async function findStoredDocument() {
  await pressButton('Open sheet');
  await pressButton(/^Stored document/);
  await pressButton(/^Company/);
  return screen.findByRole('checkbox', { name: /^Rates.pdf/ });
}

test('attaches the latest version without uploading it', async () => {
  const { drafts, transfer } = await renderEditor();

  fireEvent.press(await findStoredDocument());
  await pressButton('Attach (1)');

  expect(drafts.getState().first).toEqual([ENTRY.file]);
  expect(transfer.uploads).toEqual([]);
});

test('a document that is already attached cannot be chosen again', async () => {
  const { drafts } = await renderEditor();
  await act(async () => drafts.setState({ first: [ENTRY.file!] }));

  expect(await findStoredDocument()).toBeDisabled();
});
