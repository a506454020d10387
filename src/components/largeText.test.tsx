import { render, screen } from '@testing-library/react-native';

import '@/i18n';
import { setFontScale } from '@tests/fontScale';

import { ListRow } from './ListRow';
import { SearchField } from './SearchField';

test.each([
  [0.8, 1],
  [1.3, 1],
  [2, 2],
])('at fontScale=%d a row title has a limit of %d lines', (fontScale, expectedLineCount) => {
  setFontScale(fontScale);

  render(<ListRow title="Dock 3" />);

  expect(screen.getByText('Dock 3')).toHaveProp('numberOfLines', expectedLineCount);
});

test('with large text a search field shortens its placeholder and keeps its label', () => {
  setFontScale(2);

  render(<SearchField placeholder="Name or title" value="" onChangeText={jest.fn()} />);

  expect(screen.getByLabelText('Name or title')).toHaveProp('placeholder', 'Search');
});
