import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Icon } from '@/components/atoms/icon';
import { Touchable } from '@/components/atoms/touchable';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useTheme } from '@/hooks/use-theme';
import { ITEM_SOURCES, type ItemSource } from '@/lib/items/item-content';
import { useCreateDraftMutation } from '@/store/drafts-api';

const BAR_HEIGHT = 56;
const MAX_FONT_SCALE = 1.2;
/** The window width that fits the three labels and their icons, at the default text size. */
const MIN_WIDTH_WITH_ICONS = 310;
const CAPTURE_ROUTES = { scan: 'Scan', voice: 'Record', manual: 'Editor' } as const;

/** The space that a list leaves below its last row, so the bar does not cover it. */
export const CAPTURE_BAR_CLEARANCE = BAR_HEIGHT + SPACING.xxl;

export function CaptureBar(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const runAction = useAction();
  const [createDraft] = useCreateDraftMutation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_WITH_ICONS * Math.min(fontScale, MAX_FONT_SCALE);

  async function startCapture(source: ItemSource): Promise<void> {
    if (!navigation.isFocused()) return;
    const draftId = await createDraft(source).unwrap();
    navigation.navigate(CAPTURE_ROUTES[source], { draftId });
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.primary }]}>
      {ITEM_SOURCES.map((source) => (
        <Touchable
          key={source}
          accessibilityShowsLargeContentViewer
          accessibilityLargeContentTitle={t(`home.capture.${source}`)}
          onPress={() => runAction(() => startCapture(source))}
          style={styles.button}
        >
          {hasIcons && <Icon name={source} size={20} color="onPrimary" />}
          <AppText
            variant="label"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {t(`home.capture.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    maxWidth: '96%',
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    height: BAR_HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  label: { flexShrink: 1, fontSize: 15 },
});
