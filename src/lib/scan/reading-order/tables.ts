import {
  getBounds,
  getHeight,
  sortFromTop,
  splitIntoBands,
  splitIntoColumns,
  type LineMetrics,
  type TextBox,
} from './boxes';
import { continuesSentence, isListItem, joinWrappedLines, splitIntoParagraphs } from './paragraphs';

/** A table has a column of labels or figures, whose cells average at most this many characters. */
const MAX_LABEL_LENGTH = 30;
/** The share of the sparser column's cells that must each face exactly one cell of the other. */
const MIN_PAIRED_SHARE = 0.6;

/** Joins the boxes that lie side by side into one box for each row, with tabs between them. */
function joinIntoRows(cells: readonly TextBox[], metrics: LineMetrics): TextBox[] {
  return splitIntoBands(cells, metrics).map((row) => ({
    ...getBounds(row),
    text: splitIntoColumns(row, metrics)
      .map((parts) =>
        sortFromTop(parts)
          .map((part) => part.text)
          .join(' '),
      )
      .join('\t'),
  }));
}

function sharesRow(first: TextBox, second: TextBox): boolean {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlap > Math.min(getHeight(first), getHeight(second)) / 2;
}

/** A line that starts with a capital beside a line of another column starts a cell. */
function splitIntoCells(
  column: readonly TextBox[],
  columns: readonly TextBox[][],
  metrics: LineMetrics,
): TextBox[] {
  const otherLines = columns.filter((other) => other !== column).flat();
  const canJoin = (line: TextBox): boolean =>
    continuesSentence(line) || !otherLines.some((other) => sharesRow(line, other));
  const cells = splitIntoParagraphs(sortFromTop(column), metrics).flatMap((paragraph) =>
    joinWrappedLines(paragraph, canJoin),
  );
  // A cell that spans two columns hides the gap between them, so `column` may hold both.
  return joinIntoRows(cells, metrics);
}

function holdsLabels(cells: readonly TextBox[]): boolean {
  const totalLength = cells.reduce((sum, cell) => sum + cell.text.length, 0);
  return totalLength <= MAX_LABEL_LENGTH * cells.length;
}

function formRows(leftCells: readonly TextBox[], rightCells: readonly TextBox[]): boolean {
  const isList = rightCells.filter(isListItem).length >= rightCells.length / 2;
  if (isList || !(holdsLabels(leftCells) || holdsLabels(rightCells))) return false;

  const pairCount = leftCells.filter((leftCell) => {
    const [partner, otherPartner] = rightCells.filter((rightCell) =>
      sharesRow(leftCell, rightCell),
    );
    return (
      partner && !otherPartner && leftCells.filter((cell) => sharesRow(cell, partner)).length === 1
    );
  }).length;
  return pairCount >= MIN_PAIRED_SHARE * Math.min(leftCells.length, rightCells.length);
}

export interface ColumnGroup {
  lines: TextBox[];
  /** One box for each row when the columns form a table or a form, and null for a column of text. */
  tableRows: TextBox[] | null;
}

/** Groups the neighbouring columns that are read together, row by row. */
export function groupColumns(columns: readonly TextBox[][], metrics: LineMetrics): ColumnGroup[] {
  const groups: { lines: TextBox[]; cells: TextBox[] }[][] = [];
  for (const lines of columns) {
    const cells = splitIntoCells(lines, columns, metrics);
    if (!groups.at(-1)?.some((other) => formRows(other.cells, cells))) groups.push([]);
    groups.at(-1)?.push({ lines, cells });
  }
  return groups.map((group) => ({
    lines: group.flatMap((column) => column.lines),
    tableRows:
      group.length > 1
        ? joinIntoRows(
            group.flatMap((column) => column.cells),
            metrics,
          )
        : null,
  }));
}
