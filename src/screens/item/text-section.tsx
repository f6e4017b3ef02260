import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/button';
import { HighlightedText, type TextRange } from '@/components/atoms/highlighted-text';
import { SectionLabel } from '@/components/molecules/section-label';
import { SPACING } from '@/constants/theme';
import type { TextBlock } from '@/lib/text/text-blocks';

import { splitAtHighlight } from './split-at-highlight';

interface TextSectionProps {
  heading: string;
  text: string;
  highlight?: TextRange;
  /** Reports the top of the highlighted block, relative to the top of the section. */
  onHighlightLayout(y: number): void;
}

/** The end of a block is a line break already, and an empty last line needs a space to be drawn. */
function formatBlockText(text: string): string {
  return text.replace(/\r?\n$/, '').replace(/\n$/, '\n ');
}

/** Selectable text. Of a very long text it shows the blocks around the highlight, and more on request. */
export function TextSection({
  heading,
  text,
  highlight,
  onHighlightLayout,
}: TextSectionProps): ReactElement {
  const { t } = useTranslation();
  const [earlierCount, setEarlierCount] = useState(1);
  const [laterCount, setLaterCount] = useState(1);
  const [earlierBlocks, laterBlocks] = splitAtHighlight(
    text,
    Math.min(highlight?.start ?? 0, text.length),
  );
  const visibleBlocks = [
    ...earlierBlocks.slice(-earlierCount),
    ...laterBlocks.slice(0, laterCount),
  ];

  function renderBlock(block: TextBlock): ReactElement {
    const { start, end } = block;
    const isHighlighted = highlight !== undefined && block === laterBlocks[0];
    return (
      <HighlightedText
        key={start}
        selectable
        text={formatBlockText(text.slice(start, end))}
        highlights={
          isHighlighted ? [{ start: highlight.start - start, end: highlight.end - start }] : []
        }
        onLayout={
          isHighlighted ? (event) => onHighlightLayout(event.nativeEvent.layout.y) : undefined
        }
        style={styles.block}
      />
    );
  }

  return (
    <View>
      <SectionLabel>{heading}</SectionLabel>
      {earlierBlocks.length > earlierCount && (
        <Button
          label={t('item.showEarlier')}
          variant="secondary"
          isCompact
          onPress={() => setEarlierCount(earlierCount * 2)}
          style={styles.button}
        />
      )}
      {visibleBlocks.map(renderBlock)}
      {laterBlocks.length > laterCount && (
        <Button
          label={t('item.showMore')}
          variant="secondary"
          isCompact
          onPress={() => setLaterCount(laterCount * 2)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.xs },
  button: { marginVertical: SPACING.md },
});
