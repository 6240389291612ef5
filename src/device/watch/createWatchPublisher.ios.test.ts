import { createSnapshot } from '@/domain/snapshot/createSnapshot';
import { createWatchPayload } from '@/widgets/watch/createWatchPayload';
import { buildData, buildWish } from '@test/builders';

import { createWatchPublisher } from './createWatchPublisher';

const mockNativeModules = { WatchSync: { sendPayload: jest.fn() } };
const { sendPayload } = mockNativeModules.WatchSync;

jest.mock('expo', () => ({ requireNativeModule: (name) => mockNativeModules[name] }));

const snapshot = createSnapshot(buildData({ wishes: [buildWish()] }), {
  language: 'en',
  formatLocale: 'en-US',
});

beforeEach(() => {
  sendPayload.mockReset();
});

describe('createWatchPublisher', () => {
  it('sends the payload as JSON text', async () => {
    await createWatchPublisher().publishSnapshot(snapshot);

    expect(JSON.parse(sendPayload.mock.lastCall[0])).toEqual(createWatchPayload(snapshot));
  });

  it('sends an empty list, so that deleted wishes leave the watch', async () => {
    await createWatchPublisher().publishSnapshot({ ...snapshot, wishes: [] });

    expect(JSON.parse(sendPayload.mock.lastCall[0]).wishes).toEqual([]);
  });

  it('rejects when the native module rejects', async () => {
    const error = new Error('updateApplicationContext failed');
    sendPayload.mockRejectedValue(error);

    await expect(createWatchPublisher().publishSnapshot(snapshot)).rejects.toBe(error);
  });
});
