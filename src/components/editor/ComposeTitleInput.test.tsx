import { fireEvent, render, screen } from '@testing-library/react-native';

import { ComposeTitleInput } from './ComposeTitleInput';

test('a pasted line break becomes a space', () => {
  const onChange = jest.fn();
  render(<ComposeTitleInput label="Title" value="" onChange={onChange} autoFocus={false} onSubmit={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Dock 3\r\n\nleveler\ndamage');

  expect(onChange).toHaveBeenCalledWith('Dock 3 leveler damage');
});
