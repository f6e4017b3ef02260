import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { MOTION, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface PageImageProps {
  uri: string;
  /** A thumbnail fills its frame; a full page fits inside it and explains a missing file. */
  variant: 'thumbnail' | 'full';
  style: StyleProp<ViewStyle>;
}

export function PageImage({ uri, variant, style }: PageImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isThumbnail = variant === 'thumbnail';

  return (
    <View
      style={[
        styles.frame,
        isThumbnail ? [styles.thumbnail, { backgroundColor: colors.surfaceRecessed }] : styles.full,
        style,
      ]}
    >
      {failedUri === uri ? (
        <>
          <Icon name="fileError" size={isThumbnail ? 20 : 36} color="textSecondary" />
          <AppText
            variant={isThumbnail ? 'caption' : 'body'}
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.5}
          >
            {t(isThumbnail ? 'pages.missing' : 'pages.missingExplanation')}
          </AppText>
        </>
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          contentPosition={isThumbnail ? 'top' : 'center'}
          // The disk cache would keep a copy of a deleted page.
          cachePolicy="memory"
          // A full page keeps its pixels, so that it stays sharp when zoomed.
          allowDownscaling={isThumbnail}
          transition={MOTION.durationMs.fast}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  full: { gap: SPACING.md, padding: SPACING.xxxl },
  thumbnail: { gap: SPACING.xs, padding: SPACING.xs, borderRadius: RADII.chip, overflow: 'hidden' },
});
