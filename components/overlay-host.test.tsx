import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createOverlays, OverlayContext } from '@/contexts/overlay-context';
import { createI18n } from '@/locales/i18n';

import { OverlayHost } from './overlay-host';

function renderOverlays() {
  const overlays = createOverlays();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <OverlayContext value={overlays}>
        <OverlayHost />
      </OverlayContext>
    </I18nextProvider>,
  );
  return overlays;
}

beforeAll(() => jest.useFakeTimers());

it('gives a repeated toast its full time', async () => {
  const { showToast } = renderOverlays();
  await act(async () => showToast({ text: 'Removed' }));
  act(() => jest.advanceTimersByTime(3000));

  await act(async () => showToast({ text: 'Removed' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

it('dismisses the keyboard when a dialog opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { showDialog } = renderOverlays();

  act(() => void showDialog({ title: 'Leave?', message: 'Unsaved text', confirmLabel: 'Leave' }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
