import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { pressButton } from '@tests/press';
import { renderWithProviders } from '@tests/render';

import { Button } from '@/components/Button';

import { promptText } from './promptText';

async function typeIntoPrompt(text: string) {
  const handleResult = jest.fn();
  const openPrompt = () => promptText({ title: 'Rename', label: 'Name', maxLength: 10 }).then(handleResult);
  renderWithProviders(<Button label="Open" onPress={openPrompt} />, await startSignedInEngine());
  await pressButton('Open');
  fireEvent.changeText(await screen.findByLabelText('Name'), text);
  return handleResult;
}

test('resolves with the trimmed text', async () => {
  const handleResult = await typeIntoPrompt(' Contracts ');

  await pressButton('Save');

  await waitFor(() => expect(handleResult).toHaveBeenCalledWith('Contracts'));
});

test.each([
  ['  ', 'This can’t be empty.'],
  ['Contracts 2027', 'Use 10 characters or fewer.'],
])('refuses %j', async (text, expectedError) => {
  await typeIntoPrompt(text);

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('restores the text when the user dismisses the sheet and then keeps editing', async () => {
  await typeIntoPrompt('Contracts');

  await pressButton('Dismiss');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Contracts')).toBeOnTheScreen();
});
