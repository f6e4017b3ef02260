import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/badge';
import { Button } from '@/components/atoms/button';
import { ItemRow } from '@/components/molecules/item-row';
import { SectionLabel } from '@/components/molecules/section-label';
import { SPACING } from '@/constants/theme';
import { joinCaptions, useItemCaptions } from '@/hooks/use-item-captions';
import { deriveTitle } from '@/lib/drafts/derive-title';
import type { DraftListEntry } from '@/lib/drafts/list-drafts';
import { createPreview } from '@/lib/items/item-text';

const COLLAPSED_DRAFT_COUNT = 3;

function DraftRow({ draft }: { draft: DraftListEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatExtent, formatListDate, formatFallbackTitle } = useItemCaptions();
  const title = draft.title.trim() || (deriveTitle(draft.bodyStart) ?? formatFallbackTitle(draft));
  const status = t(draft.itemId === null ? 'drafts.draft' : 'drafts.unsavedEdit');

  return (
    <ItemRow
      source={draft.source}
      title={title}
      preview={createPreview({ title, body: draft.bodyStart })}
      badge={<Badge icon="edit" label={status} />}
      metadata={joinCaptions(formatExtent(draft), formatListDate(draft.updatedAt))}
      accessibilityLabel={`${title}, ${status}`}
      onPress={() =>
        navigation.navigate(draft.pendingPageCount > 0 ? 'Scan' : 'Editor', { draftId: draft.id })
      }
    />
  );
}

export function DraftList({ drafts }: { drafts: readonly DraftListEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) return null;
  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);

  return (
    <View>
      <SectionLabel>{t('drafts.heading')}</SectionLabel>
      <View style={styles.rows}>
        {visibleDrafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
        {visibleDrafts.length < drafts.length && (
          <Button
            variant="plain"
            isCompact
            label={t('drafts.showAll', { count: drafts.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
