import { stemmer } from 'stemmer';

import type { OrganiseOutput } from '@/lib/organise/organise-output';

import {
  collectStems,
  isCompleteSentence,
  joinSentences,
  listContentWords,
  splitSentences,
} from './text-analysis';

export interface OrganisePrompt {
  existingCategories: string[];
  frequentTags: string[];
  /** The title is the first line. */
  document: string;
}

const SUMMARY_SENTENCE_COUNT = 2;
const TAG_COUNT = 3;
const TITLE_WEIGHT = 2;
const FALLBACK_CATEGORY = 'Notes';

const CATEGORY_KEYWORDS: Record<string, string> = {
  Meetings: 'meeting agenda minutes review attendees agreed decision action roadmap 会議',
  Policies: 'policy rule approval allowed required reimbursed effective guideline 規程',
  Purchasing: 'supplier order quote invoice price delivery contract tender 発注',
  Training: 'training course workshop seminar lesson manual guide 研修',
  Ideas: 'idea maybe try suggestion brainstorm experiment 提案',
};

interface Term {
  word: string;
  weight: number;
}

/** Weighs each stem by its count, and by more when it is in the title. */
function computeTermWeights(title: string, body: string): Map<string, Term> {
  const termsByStem = new Map<string, Term>();
  for (const [text, weight] of [
    [title, TITLE_WEIGHT],
    [body, 1],
  ] as const) {
    for (const word of listContentWords(text)) {
      const term = termsByStem.get(stemmer(word)) ?? { word, weight: 0 };
      termsByStem.set(stemmer(word), { ...term, weight: term.weight + weight });
    }
  }
  return termsByStem;
}

function sumWeights(text: string, terms: Map<string, Term>): number {
  return [...collectStems(text)].reduce((sum, stem) => sum + (terms.get(stem)?.weight ?? 0), 0);
}

function extractSummary(text: string, terms: Map<string, Term>): string {
  const allSentences = [...new Set(splitSentences(text))];
  const completeSentences = allSentences.filter(isCompleteSentence);
  const sentences = completeSentences.length > 0 ? completeSentences : allSentences;
  const bestSentences = sentences
    .map((sentence) => ({ sentence, score: sumWeights(sentence, terms) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, SUMMARY_SENTENCE_COUNT)
    .map(({ sentence }) => sentence);
  return joinSentences(sentences.filter((sentence) => bestSentences.includes(sentence)));
}

function chooseCategory(existingCategories: string[], terms: Map<string, Term>): string {
  let best = { name: FALLBACK_CATEGORY, score: 0 };
  for (const name of [...existingCategories, ...Object.keys(CATEGORY_KEYWORDS)]) {
    const score = sumWeights(`${name} ${CATEGORY_KEYWORDS[name] ?? ''}`, terms);
    if (score > best.score) best = { name, score };
  }
  return best.name;
}

function chooseTags(frequentTags: string[], category: string, terms: Map<string, Term>): string[] {
  const tagsByStem = new Map(frequentTags.map((tag) => [stemmer(tag), tag]));
  const categoryStems = collectStems(category);
  const tags = [...terms]
    .filter(([stem, { word }]) => !categoryStems.has(stem) && /^\p{L}/u.test(word))
    .map(([stem, { word, weight }]) => ({
      name: tagsByStem.get(stem) ?? word,
      score: weight + Number(tagsByStem.has(stem)),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, TAG_COUNT)
    .map(({ name }) => name);
  return tags.length > 0 ? tags : [category.toLowerCase()];
}

/** Makes a summary of the document's own sentences, and tags of its most frequent words. */
export function extractOrganiseOutput({
  existingCategories,
  frequentTags,
  document,
}: OrganisePrompt): OrganiseOutput {
  const [title = '', ...bodyLines] = document.split('\n');
  const body = bodyLines.join('\n').trim();
  const terms = computeTermWeights(title, body);
  const category = chooseCategory(existingCategories, terms);
  return {
    summary: extractSummary(body || title, terms),
    category,
    tags: chooseTags(frequentTags, category, terms),
  };
}
