import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUESTION_LENGTH } from '@/lib/ask/answer-question';
import { countCharacters } from '@/lib/text/length';
import { sendQuestion } from '@/store/ask/ask-question';
import { useAppDispatch } from '@/store/hooks';

export interface QuestionInput {
  text: string;
  setText(text: string): void;
  error: string | null;
  /** Returns true and empties the input when the question was sent. Otherwise the text is kept. */
  submitText(): boolean;
}

export function useQuestionInput(scopeItemId: string | null): QuestionInput {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const question = text.trim();
  const isTooLong = countCharacters(question) > MAX_QUESTION_LENGTH;

  return {
    text,
    setText,
    error: isTooLong ? t('ask.tooLong', { maxLength: MAX_QUESTION_LENGTH }) : null,
    submitText() {
      const isSent =
        question !== '' && !isTooLong && dispatch(sendQuestion({ text: question, scopeItemId }));
      if (isSent) setText('');
      return isSent;
    },
  };
}
