import { foldText, unfoldRanges } from './fold-text';
import type { Clause } from './parse-query';
import type { TextRange } from './sentences';
import { isUnspacedTerm, listReadings, type Token } from './tokenize';

export interface Matches {
  /** Ranges of the original text, in order and without overlaps. */
  ranges: TextRange[];
  clauseCount: number;
}

const SEPARATORS = /[-.,:_/@'&\s\u0085]/g;

function findPhrase(tokens: readonly Token[], terms: string[], isPrefix: boolean): TextRange[] {
  const lastTerm = terms.at(-1) ?? '';
  const leadingTerms = terms.slice(0, -1);
  const ranges: TextRange[] = [];
  tokens.forEach((first, index) => {
    const last = tokens[index + leadingTerms.length];
    if (!last || !(isPrefix ? last.term.startsWith(lastTerm) : last.term === lastTerm)) return;
    if (!leadingTerms.every((term, offset) => tokens[index + offset]?.term === term)) return;
    // A prefix marks its whole word, but a single character does not mark the rest of its bigram.
    const end = isPrefix && isUnspacedTerm(lastTerm) ? last.start + lastTerm.length : last.end;
    ranges.push({ start: first.start, end });
  });
  return ranges;
}

function findClause(tokens: readonly Token[], { phrases, isPrefix }: Clause): TextRange[] {
  return phrases.flatMap((terms) => findPhrase(tokens, terms, isPrefix));
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

/** Finds `clauses` in a short text by the rules that the index applies. */
export function findMatches(text: string, clauses: readonly Clause[]): Matches {
  const foldedText = foldText(text);
  // Tokenising costs far more than this test, which rules out most of a long text.
  const compactText = foldedText.replace(SEPARATORS, '');
  const possibleClauses = clauses.filter(({ phrases }) =>
    phrases.some((terms) => terms.every((term) => compactText.includes(term.replaceAll('.', '')))),
  );
  if (possibleClauses.length === 0) return { ranges: [], clauseCount: 0 };

  const { main, alternatives } = listReadings(foldedText);
  const rangesByClause = possibleClauses.map((clause) => {
    const mainRanges = findClause(main, clause);
    // `help` marks only its part of `help-desk`, although it also starts `helpdesk`.
    const otherRanges = alternatives
      .flatMap((tokens) => findClause(tokens, clause))
      .filter(({ start }) => !mainRanges.some((range) => range.start === start));
    return [...mainRanges, ...otherRanges];
  });
  return {
    ranges: mergeRanges(unfoldRanges(text, rangesByClause.flat())),
    clauseCount: rangesByClause.filter((ranges) => ranges.length > 0).length,
  };
}
