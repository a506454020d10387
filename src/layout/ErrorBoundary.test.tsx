import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '@/components/Text';

import { ErrorBoundary } from './ErrorBoundary';

test('reports a render error and mounts its children again on request', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  const recordError = jest.fn();
  function FailingScreen() {
    if (recordError.mock.calls.length === 0) throw error;
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onError={recordError}>
      <FailingScreen />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(recordError).toHaveBeenCalledWith(error);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
