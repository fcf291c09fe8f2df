import { Share } from 'react-native';

import { createShareSheet } from './share-sheet';

jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

it('passes the text as message and the title as subject', async () => {
  await createShareSheet().shareText('My Words', 'apple n. 苹果');

  expect(Share.share).toHaveBeenCalledWith(
    { title: 'My Words', message: 'apple n. 苹果' },
    { dialogTitle: 'My Words', subject: 'My Words' },
  );
});

it('rejects when the share sheet fails to open', async () => {
  jest.mocked(Share.share).mockRejectedValueOnce(new Error('No activity'));

  await expect(createShareSheet().shareText('My Words', 'apple')).rejects.toThrow('No activity');
});
