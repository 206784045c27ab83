import { SyncScheduler } from '@logbook/client/sync/SyncScheduler';
import { openDevice } from '@logbook/client/testing/device';
import { ServiceError } from '@logbook/core/protocol/errors';
import { AppState } from 'react-native';
import { toast } from '@/ui/toast';
import { toastFailures } from './toastFailures';

jest.mock('@/ui/toast', () => ({ toast: jest.fn() }));

test('a sync that the background cut off is no outage, and a real one is told once', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const offline = () => Promise.reject(new ServiceError('offline'));
  const { logbook } = await openDevice();
  const service = { push: offline, pull: offline };
  const sync = new SyncScheduler({ logbook, service, setTimer: () => () => {} });
  const failOnce = () => expect(sync.syncNow()).rejects.toThrow();
  toastFailures({ sync });

  const [, becomes] = listen.mock.calls.at(-1);
  becomes('background');
  becomes('active');
  await failOnce();
  expect(toast).not.toHaveBeenCalled();
  await failOnce();
  await failOnce();
  expect(toast).toHaveBeenCalledTimes(1);
});
