import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { AppTextInput } from '@/components/atoms/app-text-input';
import { IconButton } from '@/components/atoms/icon-button';
import { FieldError } from '@/components/molecules/field-error';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { splitTextBlocks } from '@/lib/text/text-blocks';

const MAX_PART_LENGTH = 20_000;

interface BodyFieldProps {
  initialBody: string;
  autoFocus: boolean;
  error: string | null;
  onChange(body: string): void;
}

function splitParts(text: string): string[] {
  const blocks = splitTextBlocks(text, MAX_PART_LENGTH);
  return blocks.length === 0 ? [''] : blocks.map(({ start, end }) => text.slice(start, end));
}

/** Edits a very long body one part at a time, which keeps typing fast. */
export function BodyField({
  initialBody,
  autoFocus,
  error,
  onChange,
}: BodyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [parts, setParts] = useState(() => splitParts(initialBody));
  const [partIndex, setPartIndex] = useState(0);

  function changePart(text: string): void {
    // Only a large paste splits a part, so the text does not move while the user types.
    const replacement = text.length > 2 * MAX_PART_LENGTH ? splitParts(text) : [text];
    const nextParts = parts.toSpliced(partIndex, 1, ...replacement);
    setParts(nextParts);
    onChange(nextParts.join(''));
  }

  return (
    <>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <AppTextInput
          key={partIndex}
          label={t('editor.body')}
          placeholder={t('editor.bodyPlaceholder')}
          multiline
          autoFocus={autoFocus}
          value={parts[partIndex]}
          onChangeText={changePart}
          style={styles.input}
        />
        {parts.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="back"
              label={t('editor.previousPart')}
              isDisabled={partIndex === 0}
              onPress={() => setPartIndex(partIndex - 1)}
            />
            <AppText variant="overline">
              {t('editor.part', { number: partIndex + 1, total: parts.length })}
            </AppText>
            <IconButton
              icon="chevronRight"
              label={t('editor.nextPart')}
              isDisabled={partIndex === parts.length - 1}
              onPress={() => setPartIndex(partIndex + 1)}
            />
          </View>
        )}
      </View>
      {error && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  input: { minHeight: 240, maxHeight: 340, padding: 14 },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
  },
});
