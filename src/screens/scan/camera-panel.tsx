import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/atoms/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useAppSelector } from '@/store/hooks';
import { selectIsActiveAndUnlocked } from '@/store/lock/lock-slice';

import { CameraProblem, CameraProblemAction } from './camera-problem';
import { ScanHeader } from './scan-header';
import type { CameraStatus } from './use-camera-status';
import type { Shutter } from './use-shutter';
import { Viewfinder } from './viewfinder';

/** In a shorter window, the icon would push the button of a camera problem out of the frame. */
const MIN_HEIGHT_FOR_PROBLEM_ICON = 700;

interface CameraPanelProps {
  title: string;
  backIcon: 'back' | 'close';
  onBack(): void;
  cameraStatus: CameraStatus;
  shutter: Shutter;
}

/** The header with the torch, and the camera's picture or the reason why there is none. */
export function CameraPanel({
  title,
  backIcon,
  onBack,
  cameraStatus,
  shutter,
}: CameraPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(selectIsActiveAndUnlocked);
  const { height, fontScale } = useWindowDimensions();
  const { state } = cameraStatus;

  return (
    <>
      <ScanHeader title={title} backIcon={backIcon} onBack={onBack}>
        {state === 'available' && (
          <IconButton
            icon="torch"
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            background={isTorchOn ? 'primary' : undefined}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </ScanHeader>
      <View style={[styles.frame, { backgroundColor: colors.surface }]}>
        {state === 'available' && isFocused && isAppVisible && (
          <Viewfinder
            cameraRef={shutter.cameraRef}
            isTorchOn={isTorchOn}
            onReadyChange={shutter.setIsReady}
            onError={cameraStatus.reportError}
          />
        )}
        {(state === 'denied' || state === 'unavailable') && (
          <ScrollView contentContainerStyle={styles.problem}>
            <CameraProblem
              problem={state}
              hasIcon={height >= MIN_HEIGHT_FOR_PROBLEM_ICON * fontScale}
            >
              <CameraProblemAction problem={state} isCompact onRetry={cameraStatus.retryCamera} />
            </CameraProblem>
          </ScrollView>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: SPACING.sm, borderRadius: RADII.sheet, overflow: 'hidden' },
  problem: { flexGrow: 1 },
});
