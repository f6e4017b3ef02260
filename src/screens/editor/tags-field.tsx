import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AIMarker } from '@/components/atoms/ai-marker';
import { Chip } from '@/components/atoms/chip';
import { ChipRow } from '@/components/atoms/chip-row';
import { SectionLabel } from '@/components/molecules/section-label';
import { LabelNameForm } from '@/components/organisms/label-name-form';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useOverlays } from '@/hooks/use-overlays';
import {
  filterLabelsByName,
  formatLabelName,
  removeDuplicateNames,
} from '@/lib/labels/label-names';
import { useListLabelCountsQuery } from '@/store/labels-api';

const MAX_SUGGESTION_COUNT = 6;

interface TagsFieldProps {
  tagNames: readonly string[];
  isFromAI: boolean;
  onChange(tagNames: string[]): void;
}

export function TagsField({ tagNames, isFromAI, onChange }: TagsFieldProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const { openSheet } = useOverlays();
  const { data: tags = [] } = useListLabelCountsQuery('tag');

  function renderSuggestions(input: string, onChoose: (names: string[]) => void): ReactNode {
    const unusedTags = tags.filter(({ name }) => !tagNames.includes(name));
    const suggestions = filterLabelsByName(unusedTags, input).slice(0, MAX_SUGGESTION_COUNT);
    if (suggestions.length === 0) return null;
    return (
      <ChipRow>
        {suggestions.map(({ id, name }) => (
          <Chip
            key={id}
            tone="recessed"
            label={formatLabelName('tag', name)}
            onPress={() => onChoose([name])}
          />
        ))}
      </ChipRow>
    );
  }

  async function addTags(): Promise<void> {
    const names = await openSheet<string[]>((close) => (
      <LabelNameForm
        kind="tag"
        title={t('editor.addTag')}
        submitLabel={t('editor.add')}
        acceptsSeveral
        onSubmit={close}
        renderSuggestions={(input) => renderSuggestions(input, close)}
      />
    ));
    if (names) onChange(removeDuplicateNames([...tagNames, ...names]));
  }

  return (
    <View>
      <View style={styles.label}>
        <SectionLabel>{t('editor.tags')}</SectionLabel>
        {isFromAI && <AIMarker />}
      </View>
      <ChipRow>
        {tagNames.map((name) => (
          <Chip
            key={name}
            label={name}
            trailingIcon="close"
            accessibilityLabel={t('editor.removeTag', { name })}
            onPress={() => onChange(tagNames.filter((other) => other !== name))}
          />
        ))}
        <Chip
          tone="recessed"
          icon="add"
          label={t('editor.addTag')}
          onPress={() => runAction(addTags)}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
