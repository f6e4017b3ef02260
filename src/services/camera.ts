import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied';

export interface CameraHandle {
  /** Returns the URI of a photo in a cache directory. Valid only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  /** The phone has no camera, or the camera failed to start. */
  onError(): void;
}

export interface Camera {
  /** Never prompts. */
  getPermission(): Promise<CameraPermission>;
  /** Prompts unless the system has recorded an answer. */
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. The camera is on for as long as the component is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
