import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { deviceCamera } from '@/platform/scan/device-camera';
import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/camera';

import { SAMPLE_PAGE_IMAGES } from '../samples/sample-page-images';

export const CAMERA_MODES = ['automatic', 'sample pages', 'denied', 'missing'] as const;

export interface BrowserCamera extends Camera {
  /** `automatic` is the webcam, or the sample pages on a computer that has none. */
  mode: (typeof CAMERA_MODES)[number];
}

function SamplePreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const [photoIndex, setPhotoIndex] = useState(0);
  const images = Object.values(SAMPLE_PAGE_IMAGES);
  const { uri } = Asset.fromModule(images[photoIndex % images.length] as number);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      setPhotoIndex(photoIndex + 1);
      return uri;
    },
  }));

  return <Image source={{ uri }} onLoad={onReady} resizeMode="contain" style={styles.samplePage} />;
}

/** In a browser, expo-camera reports that it is ready before its video has a frame to capture. */
function WebcamPreview({ onReady, ...props }: CameraPreviewProps): ReactElement {
  useEffect(() => {
    // Media events do not bubble, so the listener is in the capture phase.
    document.addEventListener('canplaythrough', onReady, true);
    return () => document.removeEventListener('canplaythrough', onReady, true);
  }, [onReady]);

  return <deviceCamera.Preview {...props} onReady={() => undefined} />;
}

function MissingPreview({ onError }: CameraPreviewProps): null {
  useEffect(() => onError(), [onError]);
  return null;
}

export function createBrowserCamera(): BrowserCamera {
  let usesWebcam = false;

  async function resolvePermission(
    getWebcamPermission: () => Promise<CameraPermission>,
  ): Promise<CameraPermission> {
    usesWebcam = camera.mode === 'automatic' && (await CameraView.isAvailableAsync());
    if (usesWebcam) return getWebcamPermission();
    return camera.mode === 'denied' ? 'denied' : 'granted';
  }

  const camera: BrowserCamera = {
    mode: 'automatic',
    getPermission: () => resolvePermission(deviceCamera.getPermission),
    requestPermission: () => resolvePermission(deviceCamera.requestPermission),
    get Preview() {
      if (camera.mode === 'missing') return MissingPreview;
      return usesWebcam ? WebcamPreview : SamplePreview;
    },
  };
  return camera;
}

const styles = StyleSheet.create({
  samplePage: { position: 'absolute', inset: 44, transform: [{ rotate: '-1.5deg' }] },
});
