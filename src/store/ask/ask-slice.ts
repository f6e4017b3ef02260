import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AskProgress } from '@/lib/ask/answer-question';

export interface Question {
  text: string;
  scopeItemId: string | null;
}

/** A question that has no stored answer yet: in flight, or failed and open to a retry. */
export interface OpenQuestion extends Question {
  progress: AskProgress;
  errorCode: string | null;
}

const initialState: { openQuestion: OpenQuestion | null } = { openQuestion: null };

export const cancellationRequested = createAction('ask/cancellationRequested');

export const askSlice = createSlice({
  name: 'ask',
  initialState,
  reducers: {
    questionSent(state, { payload }: PayloadAction<Question>) {
      state.openQuestion = { ...payload, progress: 'searching', errorCode: null };
    },
    questionProgressed({ openQuestion }, { payload }: PayloadAction<AskProgress>) {
      if (openQuestion) openQuestion.progress = payload;
    },
    questionFailed({ openQuestion }, { payload }: PayloadAction<string>) {
      if (openQuestion) openQuestion.errorCode = payload;
    },
    questionClosed: () => initialState,
  },
  selectors: {
    selectOpenQuestion: (state) => state.openQuestion,
    selectIsAnswering: (state) => state.openQuestion?.errorCode === null,
  },
});

export const { questionSent, questionProgressed, questionFailed, questionClosed } =
  askSlice.actions;
export const { selectOpenQuestion, selectIsAnswering } = askSlice.selectors;
