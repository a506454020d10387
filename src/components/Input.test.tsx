import { fireEvent, render, screen } from '@testing-library/react-native';

import { Input } from './Input';

test('autoFocus ends with the first focus', () => {
  render(<Input autoFocus aria-label="Title" />);

  fireEvent(screen.getByLabelText('Title'), 'focus');

  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', false);
});
