import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // Not `fireEventAsync`, which would wait for a handler that waits for a confirmation sheet.
  await act(async () => void fireEvent.press(button));
}
