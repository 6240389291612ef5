import { impactAsync, notificationAsync } from 'expo-haptics';

import { hapticService } from './hapticService';

jest.mock('expo-haptics');

describe('playHaptic', () => {
  it('plays the success pattern for targetReached', () => {
    notificationAsync.mockResolvedValue();

    hapticService.playHaptic('targetReached');

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('handles the rejection of a device without a haptic engine', () => {
    const rejection = Promise.reject(new Error('Haptics are not supported'));
    const catchRejection = jest.spyOn(rejection, 'catch');
    impactAsync.mockReturnValue(rejection);

    hapticService.playHaptic('lift');

    expect(catchRejection).toHaveBeenCalled();
  });
});
