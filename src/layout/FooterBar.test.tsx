import { act, fireEvent, screen } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { renderWithProviders } from '@tests/render';
import { Text } from 'react-native';

import { ToastHost } from '@/components/ToastHost';
import { showToast } from '@/stores/toast';

import { FooterBar } from './FooterBar';

test('a toast stays above a footer of two rows', async () => {
  const footer = (
    <FooterBar>
      <Text>Approve</Text>
    </FooterBar>
  );
  renderWithProviders(footer, await startSignedInEngine());

  fireEvent(screen.getByText('Approve'), 'layout', { nativeEvent: { layout: { height: 160 } } });
  act(() => showToast('Saved'));

  const [toastView] = screen.UNSAFE_getByType(ToastHost).findAll(({ props }) => props.style?.bottom !== undefined);
  expect(toastView?.props.style.bottom).toBeGreaterThan(160);
});
