import { collectStems, isCompleteSentence, joinSentences, splitSentences } from './text-analysis';

export interface AnswerPrompt {
  previousQuestion?: string;
  passages: { number: number; title: string; text: string }[];
  question: string;
}

interface AnswerOutput {
  found: boolean;
  answer: string;
  sources: number[];
}

interface Candidate {
  sentence: string;
  passageNumber: number;
  score: number;
}

const MAX_SENTENCE_COUNT = 3;
const MIN_SCORE = 0.5;
/** A sentence joins the best one when it scores at least this share of the best score. */
const MIN_RELATIVE_SCORE = 0.75;
const TITLE_MATCH_WEIGHT = 0.75;

/** Scores each sentence by the share of `stems` that are in it or in its item's title. */
function scoreSentences(passages: AnswerPrompt['passages'], stems: string[]): Candidate[] {
  return passages.flatMap(({ number, title, text }) => {
    const titleStems = collectStems(title);
    const sentences = splitSentences(text);
    const hasCompleteSentence = sentences.some(isCompleteSentence);
    return sentences
      .filter((sentence) => !hasCompleteSentence || sentence !== title)
      .map((sentence) => {
        const sentenceStems = collectStems(sentence);
        const missingStems = stems.filter((stem) => !sentenceStems.has(stem));
        const titleMatchCount = missingStems.filter((stem) => titleStems.has(stem)).length;
        const sentenceMatchCount = stems.length - missingStems.length;
        const matchWeight = sentenceMatchCount + titleMatchCount * TITLE_MATCH_WEIGHT;
        return { sentence, passageNumber: number, score: matchWeight / stems.length };
      });
  });
}

/** Answers with the passages' own sentences. A question with no topic takes the previous one's. */
export function extractAnswer({
  previousQuestion = '',
  passages,
  question,
}: AnswerPrompt): AnswerOutput {
  const questionStems = collectStems(question);
  const stems = [...(questionStems.size > 0 ? questionStems : collectStems(previousQuestion))];
  const candidates = scoreSentences(passages, stems)
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score);

  const bestScore = candidates[0]?.score ?? 0;
  const selection = candidates
    .filter(({ score }) => score >= bestScore * MIN_RELATIVE_SCORE)
    .slice(0, MAX_SENTENCE_COUNT);
  return {
    found: selection.length > 0,
    answer: joinSentences([...new Set(selection.map(({ sentence }) => sentence))]),
    sources: [...new Set(selection.map(({ passageNumber }) => passageNumber))],
  };
}
