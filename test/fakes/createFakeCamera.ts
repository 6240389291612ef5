import { useEffect, useImperativeHandle } from 'react';

import type { ViewfinderProps } from '@/device/interfaces/CameraService';

import { createFailureInjector } from './createFailureInjector';

export function createFakeCamera() {
  const failures = createFailureInjector<'takePhoto'>();
  let photoCount = 0;

  async function takePhoto() {
    failures.throwIfFailing('takePhoto');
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
    failures,
    isPermissionGranted: true,
    requestPermission: async (): Promise<boolean> => camera.isPermissionGranted,
    Viewfinder,
  };
  return camera;
}
