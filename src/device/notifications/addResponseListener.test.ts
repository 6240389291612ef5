import { buildNotification } from '@test/expoMocks/buildNotification';
import {
  deliverNotification,
  notificationSystem,
  resetNotificationSystem,
  tapNotification,
} from '@test/expoMocks/notifications';

import { addResponseListener } from './addResponseListener';
import { createNotificationService } from './createNotificationService';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expoMocks/notifications').notificationsMock,
);

const listener = jest.fn();

async function deliverReminder(identifier = 'a') {
  const service = createNotificationService();
  await service.registerLabels({ channelName: 'Reminders', addDepositAction: 'Add deposit' });
  await service.scheduleNotification(buildNotification({ identifier, wishId: 'wish-7' }));
  return deliverNotification(identifier);
}

beforeEach(() => {
  resetNotificationSystem();
  listener.mockClear();
});

describe('addResponseListener', () => {
  it('reports a tap as the action "open"', async () => {
    addResponseListener(listener);

    tapNotification(await deliverReminder());

    expect(listener.mock.calls).toEqual([[{ wishId: 'wish-7', action: 'open' }]]);
  });

  it('reports the Add deposit button as the action "addDeposit"', async () => {
    addResponseListener(listener);

    tapNotification(await deliverReminder(), 'Add deposit');

    expect(listener.mock.calls).toEqual([[{ wishId: 'wish-7', action: 'addDeposit' }]]);
  });

  it('dismisses the notification after the Add deposit button', async () => {
    addResponseListener(listener);

    tapNotification(await deliverReminder(), 'Add deposit');

    expect(notificationSystem.visibleIdentifiers.size).toBe(0);
  });

  it('reports each occurrence of a repeating reminder', async () => {
    addResponseListener(listener);

    tapNotification(await deliverReminder('occurrence-1'));
    tapNotification(await deliverReminder('occurrence-2'));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a notification without wishId', () => {
    addResponseListener(listener);

    tapNotification({ request: { identifier: 'a', content: {} } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const unsubscribe = addResponseListener(listener);
    unsubscribe();

    tapNotification(await deliverReminder());

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('addResponseListener after a cold start', () => {
  it('reports the tap that launched the app', async () => {
    tapNotification(await deliverReminder());

    addResponseListener(listener);

    expect(listener.mock.calls).toEqual([[{ wishId: 'wish-7', action: 'open' }]]);
  });

  it('reports the Add deposit button that launched the app', async () => {
    tapNotification(await deliverReminder(), 'Add deposit');

    addResponseListener(listener);

    expect(listener.mock.calls).toEqual([[{ wishId: 'wish-7', action: 'addDeposit' }]]);
  });

  it('does not repeat the tap for a later listener', async () => {
    tapNotification(await deliverReminder());
    addResponseListener(jest.fn());

    addResponseListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap once when its event arrives after subscribing', async () => {
    tapNotification(await deliverReminder());
    const response = notificationSystem.lastResponse;

    addResponseListener(listener);
    notificationSystem.responseListeners.forEach((emitResponse) => emitResponse(response));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
