import { fireEvent } from '@testing-library/react-native';

import { launchApp, launchAsLearner } from '@/test/support/app';
import { openBookTask } from '@/test/support/writing';

it('acceptance 6: a typed draft is restored after the app is killed and reopened', async () => {
  const app = await launchAsLearner();
  const input = await openBookTask(app);
  app.device.setOnline(false);
  fireEvent.changeText(input, 'My favourite book is Matilda.');
  await app.findByText('Saved');

  app.kill();
  const reopenedApp = launchApp(app.device);

  expect(await openBookTask(reopenedApp)).toHaveDisplayValue('My favourite book is Matilda.');
});
