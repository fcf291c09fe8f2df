import { TestDevice } from '@/test/support/device';
import { createUser } from '@/test/support/users';

import { confirmUnfinishedPurchases } from './purchase-service';

afterEach(() => jest.useRealTimers());

it('rejects after 15 seconds when Billing.restore does not settle', async () => {
  const device = new TestDevice();
  const account = await device.openAccount(await createUser());
  jest.spyOn(device.dependencies.billing, 'restore').mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();

  const confirmation = confirmUnfinishedPurchases(account);
  jest.advanceTimersByTime(15_000);

  await expect(confirmation).rejects.toMatchObject({ reason: 'store-unavailable' });
});
