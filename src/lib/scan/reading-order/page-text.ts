import type { RecognizedLine } from '@/services/text-recognizer';

import {
  measureLines,
  sortFromTop,
  splitIntoColumns,
  type LineMetrics,
  type TextBox,
} from './boxes';
import { deskewLines } from './deskew';
import { findInsets } from './insets';
import { splitIntoParagraphs, unwrapParagraph } from './paragraphs';
import { splitIntoSections } from './sections';
import { groupColumns } from './tables';

/** A line of text, or all the rows of a table. */
type Element = TextBox | TextBox[];

/** Reads sections from top to bottom, and the columns of each from left to right. */
function orderLines(lines: readonly TextBox[], metrics: LineMetrics): Element[] {
  return splitIntoSections(lines, metrics).flatMap((section): Element[] => {
    const columns = splitIntoColumns(section, metrics);
    if (columns.length === 1) return sortFromTop(section);
    return groupColumns(columns, metrics).flatMap((group): Element[] =>
      group.tableRows ? [group.tableRows] : orderLines(group.lines, metrics),
    );
  });
}

function joinLines(lines: readonly TextBox[]): string {
  return lines.map((line) => line.text).join('\n');
}

function formatElements(elements: readonly Element[], metrics: LineMetrics): string {
  const runs: { isTable: boolean; lines: TextBox[] }[] = [];
  for (const element of elements) {
    const isTable = Array.isArray(element);
    if (runs.at(-1)?.isTable !== isTable) runs.push({ isTable, lines: [] });
    runs.at(-1)?.lines.push(...[element].flat());
  }
  return runs
    .flatMap(({ isTable, lines }) =>
      isTable ? [lines] : splitIntoParagraphs(lines, metrics).map(unwrapParagraph),
    )
    .map(joinLines)
    .join('\n\n');
}

function toTextBox({ text, x, y, width, height }: RecognizedLine, aspectRatio: number): TextBox {
  const left = x * aspectRatio;
  return { text: text.trim(), left, top: y, right: left + width * aspectRatio, bottom: y + height };
}

/**
 * Returns a page's text in reading order: columns one after another, tables row by row, and an
 * empty line between paragraphs. `aspectRatio` is the image's width divided by its height.
 */
export function composePageText(
  recognizedLines: readonly RecognizedLine[],
  aspectRatio: number,
): string {
  const boxes = recognizedLines.map((line) => toTextBox(line, aspectRatio));
  const lines = deskewLines(sortFromTop(boxes.filter((box) => box.text !== '')));
  const metrics = measureLines(lines);
  const insets = findInsets(lines, metrics);
  const insetLines = new Set(insets.flat());
  const mainLines = lines.filter((line) => !insetLines.has(line));
  return formatElements(
    [mainLines, ...insets].flatMap((part) => orderLines(part, metrics)),
    metrics,
  );
}
