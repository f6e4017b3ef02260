import { useRef, useState, type RefObject } from 'react';

import { playHaptic } from '@/components/atoms/haptics';
import { useAction } from '@/hooks/use-action';
import { useDependencies } from '@/hooks/use-dependencies';
import { assertSpaceForPage } from '@/lib/scan/edit-pages';
import type { CameraHandle } from '@/services/camera';

export interface Shutter {
  cameraRef: RefObject<CameraHandle | null>;
  isReady: boolean;
  /** True until the photo is stored, so that only one image is in memory at a time. */
  isCapturing: boolean;
  setIsReady(isReady: boolean): void;
  capturePhoto(): void;
}

export function useShutter(storePhoto: (photoUri: string) => Promise<void>): Shutter {
  const { library } = useDependencies();
  const runAction = useAction();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  async function takeAndStorePhoto(): Promise<void> {
    await assertSpaceForPage(library);
    if (!cameraRef.current) return;
    playHaptic('shutter');
    await storePhoto(await cameraRef.current.takePhoto());
  }

  function capturePhoto(): void {
    void runAction(() => {
      setIsCapturing(true);
      return takeAndStorePhoto().finally(() => setIsCapturing(false));
    });
  }

  return { cameraRef, isReady, isCapturing, setIsReady, capturePhoto };
}
