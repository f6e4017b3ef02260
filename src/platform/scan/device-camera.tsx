import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/camera';
import { CodedError } from '@/services/coded-error';

function toPermission({ granted }: { granted: boolean }): CameraPermission {
  return granted ? 'granted' : 'denied';
}

function DeviceCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Scanning happens in meetings, so the shutter is silent where the law allows it.
      const photo = await viewRef.current?.takePictureAsync({ shutterSound: false });
      if (!photo) throw new CodedError('captureFailed', 'takePictureAsync returned no photo');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermission),
  Preview: DeviceCameraPreview,
};
