import type { Embedder } from './embedder';
import type { LanguageModel } from './language-model';
import type { SpeechRecognizer } from './speech-recognizer';
import type { TextRecognizer } from './text-recognizer';

/** The phone's own engines. Text and speech recognition work whether or not the generator does. */
export type LocalAI = LanguageModel & Embedder & TextRecognizer & SpeechRecognizer;
