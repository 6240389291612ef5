import { useEffect, useImperativeHandle } from 'react';

import type { ViewfinderProps } from '@/device/interfaces/CameraService';

export function createFakeCamera() {
  let photoCount = 0;

  async function takePhoto() {
    photoCount += 1;
    return `file:///camera/photo-${photoCount}.jpg`;
  }

  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return null;
  }

  const camera = {
    isPermissionGranted: true,
    requestPermission: async (): Promise<boolean> => camera.isPermissionGranted,
    Viewfinder,
  };
  return camera;
}
