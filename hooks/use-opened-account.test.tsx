import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { openAccount } from '@/services/account';
import { closeAccount } from '@/services/account-removal-service';

import { useOpenedAccount } from './use-opened-account';

const mockDependencies = {};

jest.mock('@/contexts/dependencies-context', () => ({ useDependencies: () => mockDependencies }));
jest.mock('@/services/account', () => ({ openAccount: jest.fn() }));
jest.mock('@/services/account-removal-service', () => ({ closeAccount: jest.fn() }));
jest.mock('./use-action', () => ({ useErrorToast: () => jest.fn() }));

it('opens the database again only once it has closed', async () => {
  const events: string[] = [];
  jest.mocked(openAccount).mockImplementation(async () => {
    events.push('open');
    return { database: { subscribe: () => jest.fn() } };
  });
  jest.mocked(closeAccount).mockImplementation(async () => {
    await new Promise(setImmediate);
    events.push('closed');
  });
  const client = new QueryClient();
  const { rerender } = renderHook(useOpenedAccount, {
    initialProps: 'first',
    wrapper: (props) => <QueryClientProvider client={client} {...props} />,
  });

  rerender('second');

  await waitFor(() => expect(events).toEqual(['open', 'closed', 'open']));
});
