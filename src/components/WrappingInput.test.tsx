import { fireEvent, render, screen } from '@testing-library/react-native';

import { WrappingInput } from './WrappingInput';

test('a pasted line break becomes a space', () => {
  const onChange = jest.fn();
  render(<WrappingInput aria-label="Title" value="" onChangeText={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Dock 3\r\n\nleveler\ndamage');

  expect(onChange).toHaveBeenCalledWith('Dock 3 leveler damage');
});
