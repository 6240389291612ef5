import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary file, for PhotoService.convertToJpeg. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  /** Prompts when the system still allows it. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The live preview. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
