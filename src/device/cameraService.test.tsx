import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { cameraService } from './cameraService';

function renderViewfinder() {
  const ref = createRef();
  const { unmount } = render(
    <cameraService.Viewfinder ref={ref} facing="back" onReady={jest.fn()} onError={jest.fn()} />,
  );
  return { handle: ref.current, unmount };
}

describe('requestPermission', () => {
  it.each([true, false])('returns the granted value %s of the response', async (granted) => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

    expect(await cameraService.requestPermission()).toBe(granted);
  });
});

describe('takePhoto', () => {
  it('returns the URI of the captured file', async () => {
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ uri: 'file:///a.jpg' });

    expect(await renderViewfinder().handle.takePhoto()).toBe('file:///a.jpg');
  });

  it('rejects after the viewfinder has unmounted', async () => {
    const { handle, unmount } = renderViewfinder();
    unmount();

    await expect(handle.takePhoto()).rejects.toThrow('not mounted');
  });
});
