import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { ListRow } from '@/components/molecules/list-row';
import { SheetHeader } from '@/components/molecules/sheet-header';
import { TextField } from '@/components/molecules/text-field';
import type { LabelKind } from '@/lib/labels/label';
import { filterLabelsByName, formatLabelName } from '@/lib/labels/label-names';
import type { LabelCount } from '@/lib/labels/list-labels';

/** A longer list gets a search field, and shows this many matches. */
const MAX_VISIBLE_COUNT = 8;

interface LabelChooserProps {
  kind: LabelKind;
  title: string;
  labels: readonly LabelCount[];
  onChoose(label: LabelCount): void;
  /** Rows after the labels. */
  children?: ReactNode;
}

/** The content of a sheet in which the user picks one category or tag. */
export function LabelChooser({
  kind,
  title,
  labels,
  onChoose,
  children,
}: LabelChooserProps): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const matches = filterLabelsByName(labels, input);
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;

  return (
    <>
      <SheetHeader title={title} />
      {labels.length > MAX_VISIBLE_COUNT && (
        <TextField
          label={t(`labels.${kind}.find`)}
          background="background"
          value={input}
          onChangeText={setInput}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <View>
        {matches.slice(0, MAX_VISIBLE_COUNT).map((label) => (
          <ListRow
            key={label.id}
            title={formatLabelName(kind, label.name)}
            value={
              <AppText variant="mono">{t('common.itemCount', { count: label.itemCount })}</AppText>
            }
            hasChevron={false}
            onPress={() => onChoose(label)}
          />
        ))}
        {children}
      </View>
      {hiddenCount > 0 && (
        <AppText variant="secondary">{t('labels.moreMatches', { count: hiddenCount })}</AppText>
      )}
      {matches.length === 0 && !children && (
        <AppText color="textSecondary">{t(`labels.${kind}.noMatches`)}</AppText>
      )}
    </>
  );
}
