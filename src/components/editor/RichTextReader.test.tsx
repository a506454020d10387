import { fireEvent, screen } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { renderWithProviders } from '@tests/render';

import { RichTextReader } from './RichTextReader';

test('pressing a link opens its address', async () => {
  const app = await startSignedInEngine();
  renderWithProviders(<RichTextReader html='<p>See <a href="https://example.com/plan">the plan</a></p>' />, app);

  fireEvent.press(screen.getByRole('link', { name: 'the plan' }));

  expect(app.platform.links.openUrl).toHaveBeenCalledWith('https://example.com/plan');
});

test('text inside a quoted list follows isSelectable', async () => {
  const html = '<blockquote><ul><li><h3>Salaries</h3></li></ul></blockquote>';
  renderWithProviders(<RichTextReader html={html} isSelectable={false} />, await startSignedInEngine());

  expect(screen.getByRole('heading', { name: 'Salaries' })).toHaveProp('selectable', false);
});

test('text can be underlined and struck at once', async () => {
  renderWithProviders(<RichTextReader html="<p><u><s>Old</s></u> new</p>" />, await startSignedInEngine());

  expect(screen.getByText('Old')).toHaveStyle({ textDecorationLine: 'underline line-through' });
});
