import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Button } from '@/components/atoms/button';
import { Card } from '@/components/atoms/card';
import { FONTS, SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/use-copy-text';

interface RecoveryCodeCardProps {
  code: string;
  /** Pass `background` inside a sheet, which is `surface` itself. */
  background?: 'surface' | 'background';
}

/** A screen reader would pronounce each group as a word. */
function spellCode(code: string): string {
  return code
    .split(' ')
    .map((group) => [...group].join(' '))
    .join(', ');
}

export function RecoveryCodeCard({ code, background }: RecoveryCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Card background={background} style={styles.card}>
      <AppText selectable aria-label={spellCode(code)} style={styles.code}>
        {code}
      </AppText>
      <Button
        label={t('sync.code.copy')}
        icon="copy"
        variant="secondary"
        isCompact
        onPress={() => void copyText(code)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  // The width holds four groups, so that the groups form columns.
  code: {
    alignSelf: 'center',
    maxWidth: 248,
    paddingTop: SPACING.xs,
    fontFamily: FONTS.monoMedium,
    fontSize: 20,
    lineHeight: 34,
  },
});
