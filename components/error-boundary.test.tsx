import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { createI18n } from '@/locales/i18n';

import { ErrorBoundary } from './error-boundary';

it('mounts a crashed screen again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const Child = () => <Text>{getText()}</Text>;
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </I18nextProvider>,
  );

  getText.mockReturnValue('Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
