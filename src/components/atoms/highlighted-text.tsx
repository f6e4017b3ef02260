import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { AppText, type AppTextProps } from './app-text';

export interface TextRange {
  start: number;
  end: number;
}

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** In order, and not overlapping. */
  highlights?: readonly TextRange[];
}

export function HighlightedText({
  text,
  highlights = [],
  ...props
}: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  const highlightStyle = { backgroundColor: colors.highlight, color: colors.textPrimary };
  const spans = highlights.flatMap(({ start, end }, index): ReactNode[] => [
    text.slice(highlights[index - 1]?.end ?? 0, start),
    <Text key={start} testID="highlight" style={highlightStyle}>
      {text.slice(start, end)}
    </Text>,
  ]);

  return (
    <AppText {...props}>
      {spans}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </AppText>
  );
}
