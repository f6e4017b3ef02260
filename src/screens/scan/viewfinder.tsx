import { useEffect, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SOURCE_ACCENTS, SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import type { CameraHandle } from '@/services/camera';

const CORNER_SIZE = 36;

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReadyChange(isReady: boolean): void;
  onError(): void;
}

/** The live picture with framing guides. The camera is on only while this is mounted. */
export function Viewfinder({
  cameraRef,
  isTorchOn,
  onReadyChange,
  onError,
}: ViewfinderProps): ReactElement {
  const { Preview } = useDependencies().services.camera;

  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  return (
    <>
      <Preview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => onReadyChange(true)}
        onError={onError}
      />
      <View aria-hidden style={styles.guides}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]}>
            <Svg width={CORNER_SIZE} height={CORNER_SIZE} viewBox="0 0 36 36">
              <Path
                d="M2 34V14A12 12 0 0 1 14 2H34"
                fill="none"
                stroke={SOURCE_ACCENTS.scan}
                strokeWidth={3}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  guides: { flex: 1, margin: SPACING.xxl, pointerEvents: 'none' },
  corner: { position: 'absolute' },
});
