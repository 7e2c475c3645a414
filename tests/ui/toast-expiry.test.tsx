import { screen } from '@testing-library/react-native';
import { showToast, Toast, TOAST_DURATION_MS } from '@/ui/Toast';
import { renderWithServices } from '../support/render';

it('does not show a toast that expired while toasts were not rendered', () => {
  jest.useFakeTimers();
  showToast('Nothing to save');
  jest.advanceTimersByTime(TOAST_DURATION_MS);

  renderWithServices(<Toast />);

  expect(screen.queryByText('Nothing to save')).toBeNull();
});
