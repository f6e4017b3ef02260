import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Chip } from '@/components/atoms/chip';
import { ChipRow } from '@/components/atoms/chip-row';
import { IconButton } from '@/components/atoms/icon-button';
import { SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/use-copy-text';
import type { ThreadMessage } from '@/lib/chat/read-thread';

import { CitationRow } from './citation-row';

interface AnswerCardProps {
  message: ThreadMessage;
  onSearch(): void;
}

export function AnswerCard({
  message: { text, isNotFound, citations },
  onSearch,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();

  if (isNotFound) {
    return (
      <Card style={styles.card}>
        <AppText>{t('ask.notFound')}</AppText>
        <ChipRow>
          <Chip tone="recessed" icon="search" label={t('ask.searchByKeyword')} onPress={onSearch} />
        </ChipRow>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <AppText selectable>{text}</AppText>
      <View style={styles.sourcesHeader}>
        <AppText variant="overline">{t('ask.sourceCount', { count: citations.length })}</AppText>
        <IconButton
          icon="copy"
          size={18}
          color="textSecondary"
          label={t('ask.copyAnswer')}
          onPress={() => copyText(text)}
          style={styles.copy}
        />
      </View>
      {citations.map((citation, index) => (
        <CitationRow key={citation.itemId} citation={citation} number={index + 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  sourcesHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  copy: { margin: -10 },
});
