import { addListener, isAnyOf, removeListener } from '@reduxjs/toolkit';

import { answerQuestion } from '@/lib/ask/answer-question';
import { getErrorCode } from '@/services/coded-error';
import { refreshAIAvailability } from '@/store/ai/ai-listeners';
import { chatApi } from '@/store/chat-api';
import { appUnmounted } from '@/store/lifecycle-slice';
import { checkQuestionAllowed, questionAnswered } from '@/store/quota/quota-thunks';
import type { AppThunk } from '@/store/store-types';

import {
  cancellationRequested,
  questionClosed,
  questionFailed,
  questionProgressed,
  questionSent,
  selectIsAnswering,
  type Question,
} from './ask-slice';

function requestAnswer({ text, scopeItemId }: Question): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { library }) => {
    const controller = new AbortController();
    const cancellation = {
      matcher: isAnyOf(cancellationRequested, appUnmounted),
      effect: () => controller.abort(),
    };
    dispatch(addListener(cancellation));
    try {
      const outcome = await answerQuestion(library, {
        question: text,
        scopeItemId,
        signal: controller.signal,
        onProgress: (progress) => dispatch(questionProgressed(progress)),
      });
      if (outcome === 'answered') dispatch(questionAnswered());
      dispatch(chatApi.util.invalidateTags(['Chat']));
      // The question stays on screen until the stored thread shows it.
      await dispatch(chatApi.util.getRunningQueryThunk('listThreadMessages', undefined));
      dispatch(questionClosed());
    } catch (error) {
      dispatch(questionFailed(getErrorCode(error)));
      if (getErrorCode(error) === 'modelUnavailable') await dispatch(refreshAIAvailability());
    } finally {
      dispatch(removeListener(cancellation));
    }
  };
}

/**
 * Returns false without sending while another question is in flight, which keeps a double tap from
 * overspending the quota, and when the quota is used up, which opens the limit sheet.
 */
export function sendQuestion(question: Question): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectIsAnswering(getState()) || !dispatch(checkQuestionAllowed())) return false;
    dispatch(questionSent(question));
    void dispatch(requestAnswer(question));
    return true;
  };
}
