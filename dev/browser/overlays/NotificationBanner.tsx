import './NotificationBanner.css';

import type { ReminderResponse } from '@/device/interfaces/NotificationService';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../simulatedDevice';

/** Shows the newest delivered notification until it is tapped or dismissed. */
export function NotificationBanner({ device }: { device: SimulatedDevice }): ReactElement | null {
  const { deliveredNotifications, addDepositActionLabel } = useStore(device.persistentState);
  const notification = deliveredNotifications.at(-1);
  if (!notification) return null;

  const dismissNotification = (): Promise<void> =>
    device.persistState({ deliveredNotifications: deliveredNotifications.slice(0, -1) });

  const sendResponse = async (action: ReminderResponse['action']): Promise<void> => {
    await dismissNotification();
    const response = { wishId: notification.wishId, action };
    device.responseListeners.forEach((listener) => listener(response));
  };

  return (
    <div className="notification" role="alert" aria-label="Notification">
      <button className="notification-content" onClick={() => sendResponse('open')}>
        <span className="notification-icon">
          <Bell size={20} aria-hidden />
        </span>
        <span>
          <strong>{notification.title}</strong>
          {notification.body}
        </span>
      </button>
      <button className="notification-dismiss" aria-label="Dismiss" onClick={dismissNotification}>
        <X size={16} aria-hidden />
      </button>
      <button className="notification-action" onClick={() => sendResponse('addDeposit')}>
        {addDepositActionLabel}
      </button>
    </div>
  );
}
